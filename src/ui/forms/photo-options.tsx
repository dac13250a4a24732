import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import type { Item } from '../../data/items';
import { Photo } from '../components/photo';
import { useFormatter } from '../hooks/use-formatter';
import { layout, radius, spacing, useAppTheme } from '../theme';

interface PhotoOption {
  id: string;
  label: string;
  /** Must fill its parent. */
  image: ReactElement;
}

interface SelectionProps {
  selectedId: string | null;
  onSelect(id: string): void;
}

function OptionTile({
  option,
  selectedId,
  onSelect,
}: SelectionProps & { option: PhotoOption }): ReactElement {
  const { colors } = useAppTheme();
  const isSelected = option.id === selectedId;
  return (
    <TouchableRipple
      role="radio"
      aria-checked={isSelected}
      aria-label={option.label}
      borderless
      style={styles.tile}
      onPress={() => onSelect(option.id)}
    >
      <View>
        <View style={[styles.ring, { borderColor: isSelected ? colors.primary : 'transparent' }]}>
          <View style={styles.photo}>{option.image}</View>
        </View>
        {isSelected && (
          <View style={[styles.checkMark, { backgroundColor: colors.primary }]}>
            <Icon source="check" size={16} color={colors.onPrimary} />
          </View>
        )}
        <Text
          variant="bodySmall"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={layout.centerText}
        >
          {option.label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

/** A virtualised horizontal list from which one photo is selected. */
export function PhotoOptions({
  options,
  ...selection
}: SelectionProps & { options: PhotoOption[] }): ReactElement {
  return (
    <FlashList
      horizontal
      data={options}
      keyExtractor={(option) => option.id}
      renderItem={({ item }) => <OptionTile option={item} {...selection} />}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    />
  );
}

export function ItemOptions({
  items,
  ...selection
}: SelectionProps & { items: Item[] }): ReactElement {
  const { formatItemName } = useFormatter();
  const options = items.map((item) => ({
    id: item.id,
    label: formatItemName(item),
    image: <Photo photoPath={item.photoPath} style={layout.fill} />,
  }));
  return <PhotoOptions options={options} {...selection} />;
}

const styles = StyleSheet.create({
  tile: { width: 84, paddingBottom: spacing.xs, borderRadius: radius.md },
  ring: { padding: 2, borderWidth: 3, borderRadius: radius.md + 5 },
  photo: { height: 74, borderRadius: radius.md, overflow: 'hidden' },
  checkMark: { position: 'absolute', top: 0, right: 0, padding: 3, borderRadius: radius.full },
});
