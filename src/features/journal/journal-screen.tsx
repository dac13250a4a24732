import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { type JournalEntry, listJournalEntries } from '../../data/journal';
import { toLocalTime } from '../../domain/dates';
import type { ScreenProps } from '../../routes';
import { AppButton } from '../../ui/components/buttons';
import { Caption } from '../../ui/components/caption';
import { EmptyState } from '../../ui/components/empty-state';
import { GroupedList } from '../../ui/components/grouped-list';
import { Screen } from '../../ui/components/screen';
import { useAction } from '../../ui/hooks/use-action';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { usePagedRead } from '../../ui/queries';
import { layout } from '../../ui/theme';
import { JournalRow } from './journal-row';
import { useCsvSharing } from './use-csv-sharing';

const DAY_FORMAT = { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' } as const;

function DayHeading({ entry }: { entry: JournalEntry }): ReactElement {
  const { language } = useTranslation().i18n;
  const { formatTotals } = useFormatter();
  return (
    <View style={[layout.wrappingRow, styles.dayHeading]}>
      <Text role="heading" variant="titleSmall">
        {toLocalTime(entry.date).toLocaleDateString(language, DAY_FORMAT)}
      </Text>
      <Caption>{formatTotals(entry.dayTotals)}</Caption>
    </View>
  );
}

export function JournalScreen({ route }: ScreenProps<'Journal'>): ReactElement {
  const { t } = useTranslation();
  const { period } = route.params;
  const { formatPeriod } = useFormatter();
  const action = useAction();
  const shareCsv = useCsvSharing(period);
  const { rows, loadNextPage } = usePagedRead(['journal', period], (db, page) =>
    listJournalEntries(db, period, page),
  );

  return (
    <Screen
      title={t('journal.periodTitle', { period: formatPeriod(period) })}
      leading="back"
      footer={
        <AppButton
          mode="contained-tonal"
          icon="file-delimited-outline"
          loading={action.isRunning}
          disabled={rows?.length === 0}
          onPress={() => action.run(shareCsv)}
        >
          {t('journal.shareCsv')}
        </AppButton>
      }
    >
      {rows && (
        <GroupedList
          rows={rows}
          groupField="date"
          renderGroupHeading={(entry) => <DayHeading entry={entry} />}
          renderRow={(entry) => <JournalRow entry={entry} />}
          emptyState={<EmptyState message={t('stats.empty')} />}
          onEndReached={loadNextPage}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ dayHeading: { justifyContent: 'space-between', rowGap: 0 } });
