import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { JournalEntry } from '../../data/journal';
import { NewPullBadge } from '../../ui/components/badges';
import { Caption } from '../../ui/components/caption';
import { ListRow } from '../../ui/components/list-row';
import { Photo } from '../../ui/components/photo';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { layout, radius, spacing, useAppTheme } from '../../ui/theme';

const PHOTO_SIZE = 64;

export const JournalRow = memo(function JournalRow({
  entry,
}: {
  entry: JournalEntry;
}): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { formatItemName, formatMoney } = useFormatter();
  return (
    <>
      <ListRow onPress={() => navigation.navigate('ItemDetail', { itemId: entry.itemId })}>
        <Photo photoPath={entry.photoPath} style={styles.photo} />
        <View style={[layout.fill, layout.wrappingRow]}>
          <View style={styles.names}>
            <Text variant="titleSmall" numberOfLines={2}>
              {formatItemName(entry.item)}
            </Text>
            <Caption variant="bodySmall" numberOfLines={1}>
              {entry.seriesName}
            </Caption>
          </View>
          <View style={styles.amount}>
            <Text variant="titleSmall">{formatMoney(entry.amount)}</Text>
            {entry.isNew && <NewPullBadge />}
          </View>
        </View>
      </ListRow>
      {entry.note !== '' && (
        <View style={[styles.note, { backgroundColor: colors.surfaceVariant }]}>
          <Caption>{entry.note}</Caption>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  photo: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    marginRight: spacing.xs,
    borderRadius: radius.md,
  },
  // With large text, the amount wraps below the names instead of squeezing them.
  names: { flexGrow: 1, flexBasis: '45%' },
  amount: { alignItems: 'flex-end', gap: spacing.xs },
  // Indented to the text column, with a square corner that points to the note's pull.
  note: {
    alignSelf: 'flex-start',
    marginLeft: PHOTO_SIZE + spacing.xs + spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderTopLeftRadius: 0,
  },
});
