import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findSeriesDetailByName, type SeriesDetail } from '../../data/series-detail';
import { listRecentSeries } from '../../data/series';
import { toNameKey } from '../../domain/names';
import { useRead } from '../queries';
import { layout } from '../theme';
import { ChoiceChip } from './choice-chip';
import { ChipRow } from './field';
import { TextField } from './text-field';

const SUGGESTION_COUNT = 8;

type SeriesFormValues = { seriesName: string };

function useSeriesNameKey(): string {
  return toNameKey(useWatch<SeriesFormValues, 'seriesName'>({ name: 'seriesName' }));
}

/** Returns the existing series that the form's `seriesName` identifies, or null. */
export function useSelectedSeries(): SeriesDetail | null {
  const nameKey = useSeriesNameKey();
  const series = useRead(['seriesByName', nameKey], (db) => findSeriesDetailByName(db, nameKey));
  return series?.nameKey === nameKey ? series : null;
}

/** Edits the form's `seriesName`, with recent and matching series as one-tap suggestions. */
export function SeriesField(): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<SeriesFormValues>();
  const nameKey = useSeriesNameKey();
  // Only typing filters the suggestions, so a mistaken tap leaves the other chips in view.
  const [searchText, setSearchText] = useState('');
  const suggestions =
    useRead(['recentSeries', searchText], (db) =>
      listRecentSeries(db, searchText, SUGGESTION_COUNT),
    ) ?? [];

  return (
    <View style={layout.stack}>
      <TextField
        name="seriesName"
        label={t('forms.series')}
        placeholder={t('forms.seriesPlaceholder')}
        onChangeText={setSearchText}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((series) => (
            <ChoiceChip
              key={series.id}
              label={series.name}
              isSelected={series.nameKey === nameKey}
              onPress={() =>
                setValue('seriesName', series.name, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
