import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATALOGUE_FILTERS, CATALOGUE_SORTS, type CatalogueQuery } from '../../data/catalogue';
import { AppButton } from '../../ui/components/buttons';
import { SearchField } from '../../ui/components/search-field';
import { ChoiceChip } from '../../ui/forms/choice-chip';
import { ChipRow } from '../../ui/forms/field';
import { layout, spacing } from '../../ui/theme';

interface CatalogueToolbarProps {
  query: CatalogueQuery;
  onChange(query: CatalogueQuery): void;
}

export function CatalogueToolbar({ query, onChange }: CatalogueToolbarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSortOpen, setIsSortOpen] = useState(false);
  const sortLabel = t(`catalogue.sorts.${query.sort}`);

  return (
    <View style={styles.toolbar}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <SearchField
            value={query.searchText}
            placeholder={t('common.search')}
            onChangeText={(searchText) => onChange({ ...query, searchText })}
          />
        </View>
        <AppButton
          mode="contained-tonal"
          compact
          maxFontSizeMultiplier={1.1}
          labelStyle={styles.buttonLabel}
          onPress={() => navigation.navigate('Duplicates')}
        >
          {t('catalogue.duplicates')}
        </AppButton>
      </View>
      <ChipRow>
        <ChoiceChip
          icon="sort"
          label={sortLabel}
          accessibilityLabel={t('catalogue.sortBy', { sortLabel })}
          onPress={() => setIsSortOpen(!isSortOpen)}
        />
        {CATALOGUE_FILTERS.map((filter) => (
          <ChoiceChip
            key={filter}
            label={t(`catalogue.filters.${filter}`)}
            isSelected={filter === query.filter}
            onPress={() => onChange({ ...query, filter: filter === query.filter ? null : filter })}
          />
        ))}
        <ChoiceChip
          icon="plus"
          label={t('series.create')}
          onPress={() => navigation.navigate('EditSeries', { seriesId: null })}
        />
      </ChipRow>
      {isSortOpen && (
        <ChipRow>
          {CATALOGUE_SORTS.map((sort) => (
            <ChoiceChip
              key={sort}
              label={t(`catalogue.sorts.${sort}`)}
              isSelected={sort === query.sort}
              onPress={() => {
                setIsSortOpen(false);
                onChange({ ...query, sort });
              }}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  buttonLabel: { marginHorizontal: 12 },
});
