import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { createShelf, listShelves } from '../../data/shelves';
import { EmptyState } from '../../ui/components/empty-state';
import { Grid } from '../../ui/components/grid';
import { useStore } from '../../ui/contexts';
import { usePagedRead } from '../../ui/queries';
import { radius, spacing, useAppTheme } from '../../ui/theme';
import { ShelfCard } from './shelf-card';
import { ShelfNameDialog } from './shelf-name-dialog';

export function ShelvesView(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const store = useStore();
  const { rows, loadNextPage } = usePagedRead(['shelves'], listShelves);
  const [isCreating, setIsCreating] = useState(false);
  if (!rows) return null;

  async function openNewShelf(name: string): Promise<void> {
    navigation.navigate('ShelfEditor', { shelfId: await createShelf(store, name) });
  }

  return (
    <>
      {rows.length === 0 ? (
        <EmptyState message={t('shelves.empty')} />
      ) : (
        <Grid
          rows={rows}
          renderCell={(shelf) => <ShelfCard shelf={shelf} />}
          onEndReached={loadNextPage}
        />
      )}
      <FAB
        icon="plus"
        label={t('shelves.newShelf')}
        color={colors.onPrimary}
        style={[styles.button, { backgroundColor: colors.primary }]}
        onPress={() => setIsCreating(true)}
      />
      {isCreating && (
        <ShelfNameDialog
          title={t('shelves.newShelf')}
          confirmLabel={t('shelves.create')}
          onSubmit={openNewShelf}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radius.full,
  },
});
