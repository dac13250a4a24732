import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { getShelfScene } from '../../data/placements';
import type { Shelf } from '../../data/shelves';
import { Caption } from '../../ui/components/caption';
import { GridCardTitle } from '../../ui/components/grid';
import { useRead } from '../../ui/queries';
import { radius, spacing, useAppTheme } from '../../ui/theme';
import { ShelfOptionsButton } from './shelf-options-button';
import { ShelfThumbnail } from './shelf-thumbnail';

const THUMBNAIL_WIDTH = 192;

function StoredShelfThumbnail({ shelfId }: { shelfId: string }): ReactElement {
  const scene = useRead(['shelfScene', shelfId], (db) => getShelfScene(db, shelfId));
  return <ShelfThumbnail scene={scene} nominalWidth={THUMBNAIL_WIDTH} />;
}

export const ShelfCard = memo(function ShelfCard({ shelf }: { shelf: Shelf }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <TouchableRipple
        role="button"
        borderless
        style={styles.card}
        onPress={() => navigation.navigate('ShelfEditor', { shelfId: shelf.id })}
      >
        <View>
          {/* Without the key, a recycled cell would show its previous shelf while this one loads. */}
          <StoredShelfThumbnail key={shelf.id} shelfId={shelf.id} />
          <View style={styles.body}>
            <GridCardTitle>{shelf.name}</GridCardTitle>
            <Caption
              variant="bodySmall"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.count}
            >
              {t('common.itemCount', { count: shelf.placementCount })}
            </Caption>
          </View>
        </View>
      </TouchableRipple>
      <View style={styles.options}>
        <ShelfOptionsButton key={shelf.id} shelf={shelf} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radius.lg, overflow: 'hidden' },
  body: { gap: spacing.xs, padding: spacing.sm + spacing.xs },
  count: { marginRight: spacing.md },
  options: { position: 'absolute', right: 0, bottom: 0 },
});
