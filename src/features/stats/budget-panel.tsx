import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Caption } from '../../ui/components/caption';
import { Meter } from '../../ui/components/completion-bar';
import { Panel } from '../../ui/components/panel';
import { useSettings } from '../../ui/contexts';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { brandColors, useAppTheme } from '../../ui/theme';

/** Compares one month's spend with the monthly budget. Renders nothing without a budget. */
export function BudgetPanel({ monthSpend }: { monthSpend: number }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatMoney } = useFormatter();
  const { monthlyBudget } = useSettings();
  if (monthlyBudget === null) return null;

  const isExceeded = monthSpend > monthlyBudget;
  const amount = formatMoney(Math.abs(monthlyBudget - monthSpend));
  const spentPercent = monthSpend >= monthlyBudget ? 100 : (monthSpend * 100) / monthlyBudget;
  return (
    <Panel>
      <View accessible>
        <Caption>{t('budget.title')}</Caption>
        <Text variant="titleLarge" style={isExceeded && { color: colors.error }}>
          {t(isExceeded ? 'budget.exceeded' : 'budget.remaining', { amount })}
        </Text>
      </View>
      <Meter percent={spentPercent} color={isExceeded ? colors.error : brandColors.coral} />
      <Caption>
        {t('budget.usage', { spend: formatMoney(monthSpend), budget: formatMoney(monthlyBudget) })}
      </Caption>
    </Panel>
  );
}
