import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_CURRENCY_SYMBOL_LENGTH, MAX_MONTHLY_BUDGET } from '../../domain/limits';
import { parseAmount } from '../../domain/money';
import { parseRequiredText } from '../../domain/names';
import { Panel } from '../../ui/components/panel';
import { useSettings } from '../../ui/contexts';
import { AmountField } from '../../ui/forms/number-fields';
import { useFieldSchemas } from '../../ui/forms/schemas';
import { TextField } from '../../ui/forms/text-field';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { SettingRow } from './setting-row';

export function MoneyPanel(): ReactElement {
  const { t } = useTranslation();
  const { currencySymbol, defaultPrice, monthlyBudget } = useSettings();
  const { formatMoney } = useFormatter();
  const fields = useFieldSchemas();
  const symbolSchema = fields.createSchema((input) =>
    parseRequiredText(input, MAX_CURRENCY_SYMBOL_LENGTH),
  );
  const budgetSchema = fields.createSchema((input) =>
    parseAmount(input, currencySymbol, MAX_MONTHLY_BUDGET),
  );

  return (
    <Panel title={t('settings.money')}>
      <SettingRow
        label={t('settings.currencySymbol')}
        displayValue={currencySymbol}
        schema={z.object({ currencySymbol: symbolSchema })}
        defaultValues={{ currencySymbol }}
      >
        <TextField
          autoFocus
          name="currencySymbol"
          label={t('settings.currencySymbol')}
          hint={t('settings.currencySymbolHint')}
        />
      </SettingRow>
      <SettingRow
        label={t('settings.defaultPrice')}
        displayValue={formatMoney(defaultPrice)}
        schema={z.object({
          defaultPrice: fields.amount.transform((amount) => amount ?? defaultPrice),
        })}
        defaultValues={{ defaultPrice: '' }}
      >
        <AmountField
          autoFocus
          name="defaultPrice"
          label={t('settings.defaultPrice')}
          hint={t('settings.defaultPriceHint')}
          defaultAmount={defaultPrice}
        />
      </SettingRow>
      <SettingRow
        label={t('budget.title')}
        displayValue={monthlyBudget === null ? t('budget.none') : formatMoney(monthlyBudget)}
        schema={z.object({ monthlyBudget: budgetSchema })}
        defaultValues={{ monthlyBudget: monthlyBudget?.toString() ?? '' }}
      >
        <AmountField
          autoFocus
          name="monthlyBudget"
          label={t('budget.title')}
          hint={t('budget.hint')}
        />
      </SettingRow>
    </Panel>
  );
}
