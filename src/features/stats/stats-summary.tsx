import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import type { Stats } from '../../data/stats';
import { formatInteger } from '../../domain/money';
import { AppButton } from '../../ui/components/buttons';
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

export function StatsSummary({ stats }: { stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  return (
    <Panel>
      <View accessible>
        <Caption>{t('stats.spend')}</Caption>
        <Text testID="stats-spend" variant="headlineLarge" maxFontSizeMultiplier={1.2}>
          {formatMoney(stats.spend)}
        </Text>
      </View>
      <Divider />
      <View style={layout.wrappingRow}>
        <Figure testID="stats-pulls" label={t('stats.pulls')} value={stats.pullCount} />
        <Figure testID="stats-new" label={t('stats.newItems')} value={stats.newCount} />
        <Figure
          testID="stats-duplicates"
          label={t('stats.duplicates')}
          value={stats.duplicateCount}
        />
      </View>
      {stats.pullCount > 0 && (
        <AppButton
          mode="contained-tonal"
          icon="notebook-outline"
          onPress={() => navigation.navigate('Journal', { period: stats.period })}
        >
          {t('journal.title')}
        </AppButton>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
