import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import type { ItemChoice } from '../../../data/item-choices';
import { Photo } from '../../../ui/components/photo';
import { useFormatter } from '../../../ui/hooks/use-formatter';
import { brandColors, layout, radius, spacing, useAppTheme } from '../../../ui/theme';
import { SelectionMark } from '../selection-mark';

interface ItemCheckboxProps {
  item: ItemChoice;
  isChecked: boolean;
  isOnShelf: boolean;
  onToggle(item: ItemChoice): void;
}

export const COLUMN_COUNT = 3;

export const ItemCheckbox = memo(function ItemCheckbox({
  item,
  isChecked,
  isOnShelf,
  onToggle,
}: ItemCheckboxProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const name = useFormatter().formatItemName(item);
  return (
    <TouchableRipple
      role="checkbox"
      aria-checked={isChecked}
      aria-label={name}
      accessibilityHint={isOnShelf ? t('shelves.onShelf') : undefined}
      borderless
      style={styles.cell}
      onPress={() => onToggle(item)}
    >
      <View style={styles.content}>
        <View
          style={[
            styles.photo,
            { borderColor: isChecked ? colors.primary : colors.surfaceVariant },
          ]}
        >
          <Photo photoPath={item.photoPath} style={layout.fill} />
          <SelectionMark isSelected={isChecked} />
          {isOnShelf && (
            <Text variant="labelSmall" numberOfLines={1} style={styles.onShelfLabel}>
              {t('shelves.onShelf')}
            </Text>
          )}
        </View>
        <Text variant="bodySmall" numberOfLines={1} style={layout.centerText}>
          {name}
        </Text>
      </View>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  cell: { width: `${100 / COLUMN_COUNT}%`, borderRadius: radius.md },
  content: { gap: spacing.xs, padding: spacing.xs },
  photo: { aspectRatio: 1, borderWidth: 2, borderRadius: radius.md, overflow: 'hidden' },
  onShelfLabel: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    borderTopRightRadius: radius.sm,
    color: brandColors.cream,
    backgroundColor: brandColors.ink,
  },
});
