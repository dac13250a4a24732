import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { getMonthSpend } from '../../data/budget';
import { getPeriod } from '../../domain/periods';
import type { PullFormValues } from '../../domain/pull-form';
import { useSettings } from '../../ui/contexts';
import { useFieldSchemas } from '../../ui/forms/schemas';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { useRead } from '../../ui/queries';
import { layout, useAppTheme } from '../../ui/theme';
import { useDefaultAmount } from './shared-fields';
import { useUsableRows } from './use-usable-rows';

/** Says that saving would exceed the monthly budget. It never blocks Save. */
export function BudgetWarning(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { monthlyBudget } = useSettings();
  const { formatMoney, formatPeriod } = useFormatter();
  const defaultAmount = useDefaultAmount();
  const pullCount = useUsableRows().length;
  const [amountText, date] = useWatch<PullFormValues, ['amount', 'date']>({
    name: ['amount', 'date'],
  });
  const amount = useFieldSchemas().amount.safeParse(amountText);
  const monthSpend = useRead(['monthSpend', date], (db) => getMonthSpend(db, date));
  if (monthlyBudget === null || monthSpend === undefined || !amount.success) return null;

  const cost = (amount.data ?? defaultAmount) * pullCount;
  const excess = monthSpend + cost - monthlyBudget;
  if (cost === 0 || excess <= 0) return null;
  return (
    <View role="alert" style={layout.row}>
      <Icon source="wallet-outline" size={20} color={colors.primary} />
      <Text variant="bodyMedium" maxFontSizeMultiplier={1.3} style={layout.fill}>
        {t('record.overBudget', {
          excess: formatMoney(excess),
          month: formatPeriod(getPeriod('month', date)),
        })}
      </Text>
    </View>
  );
}
