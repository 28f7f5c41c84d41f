import { StyleSheet, View } from 'react-native';
import { shortfallOf, type LedgerPeriod, type Standing } from '../../audit/ledger';
import { ALL_DATES } from '../../model/calendar';
import { FOLLOW_UPS } from '../../model/comparison';
import { ZERO, type Money } from '../../model/money';
import { Button } from '../../ui/button';
import { Choice } from '../../ui/choice';
import { Empty } from '../../ui/empty';
import { Headline, Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Stat, Stats } from '../../ui/stat';
import { Small } from '../../ui/text';
import { space } from '../../ui/theme';
import { dotted } from '../../words/names';
import { useRoutes } from '../app/routes';
import { useSetup, useWords } from '../app/session';
import { useSave } from '../data/use-save';
import { optionsOf } from '../forms/fields';
import { JobPicker } from '../parts/job-picker';
import { LongList } from '../parts/long-list';
import { Page } from '../parts/page';
import { Progress } from '../parts/progress';
import { StatusBadge } from './status-badge';
import { useLedger } from './use-ledger';

function LedgerRow({ period, earned, paid, repaid, owed, status, runningTotal, checked }: LedgerPeriod & Standing) {
  const words = useWords();
  const { t } = words;
  const { currency } = useSetup().job;
  const routes = useRoutes();
  const save = useSave();
  const named = (name: 'earned' | 'paid' | 'repaid' | 'owed', amount: Money) =>
    `${t(`ledger.${name}`)} ${words.amount(amount, currency)}`;
  // Once back pay has settled a shortfall, there is nothing left to choose.
  const comparison =
    checked && shortfallOf(checked.audit).gt(0) && status === checked.comparison.followUp
      ? checked.comparison
      : undefined;
  return (
    <View>
      <Row
        title={words.range(period)}
        detail={dotted(
          named('earned', earned),
          paid && named('paid', paid),
          repaid.gt(0) && named('repaid', repaid),
          owed.gt(0) && named('owed', owed),
        )}
        value={paid ? words.difference(paid.sub(earned), currency) : undefined}
        onPress={() => routes.navigate('Compare', { period })}
      >
        <Inline spread>
          <StatusBadge status={status} />
          {paid && <Small>{`${t('ledger.runningTotal')} ${words.difference(runningTotal, currency)}`}</Small>}
        </Inline>
      </Row>
      {comparison && (
        <View style={styles.followUp}>
          <Choice
            hideLabel
            label={`${t('ledger.statusLabel')}: ${words.range(period)}`}
            options={optionsOf(FOLLOW_UPS, (followUp) => t(`ledger.status.${followUp}`))}
            value={comparison.followUp}
            onChange={(followUp) => save({ put: { comparisons: [{ ...comparison, followUp }] } })}
          />
        </View>
      )}
    </View>
  );
}

export function LedgerScreen() {
  const words = useWords();
  const { t } = words;
  const { currency } = useSetup().job;
  const routes = useRoutes();
  const { ledger, percent } = useLedger(ALL_DATES);
  const { periods = [], drift } = ledger ?? {};
  return (
    <Page title={t('ledger.title')}>
      <JobPicker />
      <Progress percent={percent} />
      {ledger && periods.length === 0 && (
        <Empty icon="book-outline" title={t('shifts.none')} text={t('ledger.empty')} />
      )}
      {ledger && periods.length > 0 && (
        <>
          <Headline>
            <Stat lead="figure" label={t('ledger.stillOwed')} value={words.money(ledger.owed, currency)} />
            <Stats>
              <Stat
                label={t('ledger.runningTotal')}
                value={words.difference(periods.at(-1)?.runningTotal ?? ZERO, currency)}
              />
              <Stat
                label={t('ledger.notChecked')}
                value={words.count(periods.filter(({ checked }) => !checked).length)}
              />
            </Stats>
          </Headline>
          {drift && (
            <Notice
              tone="warning"
              text={t(drift.minutes < 0 ? 'ledger.driftAgainst' : 'ledger.driftFor', {
                stubs: drift.stubs,
                time: words.duration(drift.minutes),
              })}
            />
          )}
          <Button
            icon="document-text-outline"
            label={t('statement.title')}
            onPress={() => routes.navigate('Statement', {})}
          />
          <LongList items={[...periods].reverse()} atFirst={26}>
            {(period) => <LedgerRow key={period.checked?.comparison.id ?? period.period.from} {...period} />}
          </LongList>
          <Small>{t('statement.assumes.paid')}</Small>
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ followUp: { paddingHorizontal: space.l, paddingBottom: space.m } });
