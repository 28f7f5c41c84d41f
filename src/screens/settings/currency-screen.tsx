import { data } from 'currency-codes';
import { useState } from 'react';
import type { Currency } from '../../model/money';
import { Icon } from '../../ui/icon';
import { Input } from '../../ui/input';
import { Row } from '../../ui/row';
import { Small } from '../../ui/text';
import { useRoutes } from '../app/routes';
import { useDevice, useSetup, useWords } from '../app/session';
import { useSave } from '../data/use-save';
import { useAsk } from '../parts/ask';
import { LongList } from '../parts/long-list';
import { Page } from '../parts/page';

/** ISO 4217 lists metals and test codes under made-up countries, whose names start so. */
const currencies = data.filter(({ countries }) => !countries[0]?.startsWith('Zz'));

const COMMON = ['USD', 'CAD', 'EUR', 'GBP', 'MXN', 'AUD'];

export function CurrencyScreen() {
  const { t } = useWords();
  const { job } = useSetup();
  const device = useDevice();
  const routes = useRoutes();
  const ask = useAsk();
  const save = useSave();
  const [sought, setSought] = useState('');

  const first = [job.currency, device.locale().currency, ...COMMON];
  const rank = (code: Currency) => (first.includes(code) ? first.indexOf(code) : first.length);
  const found = currencies
    .filter(({ code, currency }) => `${code} ${currency}`.toLowerCase().includes(sought.trim().toLowerCase()))
    .sort((a, b) => rank(a.code) - rank(b.code));

  async function choose(currency: Currency) {
    const question = {
      title: t('currency.changeTo', { currency }),
      text: t('currency.notConverted', { from: job.currency, to: currency }),
    };
    if (currency !== job.currency && !(await ask.confirm(question, t('currency.change')))) return;
    if (await save({ put: { jobs: [{ ...job, currency }] } })) routes.goBack();
  }

  return (
    <Page title={t('currency.title')}>
      <Input label={t('currency.search')} autoCorrect={false} value={sought} onChangeText={setSought} />
      {found.length === 0 ? (
        <Small>{t('currency.none')}</Small>
      ) : (
        <LongList items={found} atFirst={15}>
          {({ code, currency }) => (
            <Row
              key={code}
              title={code}
              detail={currency}
              trailing={code === job.currency && <Icon name="checkmark" colour="accent" />}
              onPress={() => choose(code)}
            />
          )}
        </LongList>
      )}
    </Page>
  );
}
