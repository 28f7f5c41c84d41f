import type { ReactNode } from 'react';
import type { Audit, Figures } from '../../audit/finding';
import type { PayrollPeriod } from '../../audit/payroll-period';
import { asShown } from '../../model/money';
import { rowOf } from '../../pay/totals';
import { Fold } from '../../ui/fold';
import { Rows, Section } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Small, Text } from '../../ui/text';
import { describeFinding } from '../../words/findings';
import { capitalised, dotted, stubLineName } from '../../words/names';
import { useWords } from '../app/session';
import { useShowWorking } from '../working/use-show-working';

/** Why the stub differs. Its children are what the user can do about it. */
export function AuditSection({
  audit,
  payroll: { log, lines },
  children,
}: {
  audit: Audit;
  payroll: PayrollPeriod;
  children: ReactNode;
}) {
  const words = useWords();
  const { t } = words;
  const { currency } = log.job;
  const showWorking = useShowWorking(log.job);
  const missedBy = asShown(audit.linesMissBy, currency);
  const setAside = audit.setAside
    .map(({ kind, amount }) => `${stubLineName(kind, words)} ${words.amount(amount, currency)}`)
    .join(', ');
  const figures = ({ minutes, rate, amount }: Figures) =>
    dotted(
      minutes !== null && words.hours(minutes),
      rate && t('common.perHour', { rate: words.rate(rate) }),
      amount && words.amount(amount, currency),
    ) || t('compare.notEntered');

  return (
    <Section title={t('audit.title')}>
      {!missedBy.equals(0) && (
        <Notice
          tone="warning"
          text={t(missedBy.gt(0) ? 'audit.linesShort' : 'audit.linesOver', {
            amount: words.money(missedBy.abs(), currency),
          })}
        />
      )}
      <Rows>
        {audit.findings.length === 0 && <Row icon="checkmark-circle" tone="good" title={t('audit.outcome.matches')} />}
        {audit.findings.map((finding, index) => {
          const { name, says, expected } = describeFinding(finding, currency, words);
          const title = index > 0 && audit.relation === 'alternatives' ? t('audit.or', { name }) : capitalised(name);
          const value = finding.amount.equals(0) ? undefined : words.difference(finding.amount.neg(), currency);
          return (
            <Row
              key={index}
              title={title}
              value={value}
              onPress={finding.lines.length > 0 ? () => showWorking(title, finding.lines) : undefined}
            >
              <Small>{says}</Small>
              {expected.length > 0 && <Text kind="small">{[t('message.expected'), ...expected].join('\n')}</Text>}
            </Row>
          );
        })}
        {setAside !== '' && (
          <Row
            title={t('audit.likeForLike')}
            detail={t('audit.setAside', { list: setAside })}
            value={words.difference(audit.gap, currency)}
          />
        )}
        <Row title={t('audit.unexplained')} value={words.difference(audit.unexplained.neg(), currency)} />
      </Rows>
      {children}
      <Small>
        {t('audit.notChecked', { list: audit.notChecked.map((what) => t(`audit.unchecked.${what}`)).join('; ') })}
      </Small>
      {!audit.notChecked.includes('rates') && (
        <Fold label={t('audit.lineByLine')}>
          <Rows>
            {audit.rows.map(({ row, expected, stub }) => (
              <Row
                key={row}
                title={t(`pay.row.${row}`)}
                value={stub.amount ? words.difference(stub.amount.sub(expected.amount ?? 0), currency) : undefined}
                onPress={() =>
                  showWorking(
                    t(`pay.row.${row}`),
                    lines.filter((line) => rowOf(line) === row),
                  )
                }
              >
                <Small>{`${t('compare.estimate')}: ${figures(expected)}\n${t('compare.stub')}: ${figures(stub)}`}</Small>
              </Row>
            ))}
          </Rows>
        </Fold>
      )}
    </Section>
  );
}
