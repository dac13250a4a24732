import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import type { Totals } from '../../data/stats';
import { formatInteger } from '../../domain/money';
import { Caption } from '../../ui/components/caption';
import { Panel } from '../../ui/components/panel';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { layout } from '../../ui/theme';

function Figure({
  label,
  value,
  testID,
}: {
  label: string;
  value: number;
  testID: string;
}): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Caption>{label}</Caption>
      <Text testID={testID} variant="titleLarge">
        {formatInteger(value)}
      </Text>
    </View>
  );
}

export function StatsSummary({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <Panel>
      <View accessible>
        <Caption>{t('stats.spend')}</Caption>
        <Text testID="stats-spend" variant="headlineLarge" maxFontSizeMultiplier={1.2}>
          {formatMoney(totals.spend)}
        </Text>
      </View>
      <Divider />
      <View style={layout.wrappingRow}>
        <Figure testID="stats-pulls" label={t('stats.pulls')} value={totals.pullCount} />
        <Figure testID="stats-new" label={t('stats.newItems')} value={totals.newCount} />
        <Figure
          testID="stats-duplicates"
          label={t('stats.duplicates')}
          value={totals.duplicateCount}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
