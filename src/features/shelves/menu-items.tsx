import type { ReactElement } from 'react';
import { Menu } from 'react-native-paper';

export interface MenuItemsProps {
  items: { icon: string; label: string; onPress(): void }[];
  /** Called before an item's `onPress`. */
  onClose(): void;
}

export function MenuItems({ items, onClose }: MenuItemsProps): ReactElement[] {
  return items.map(({ icon, label, onPress }) => (
    <Menu.Item
      key={label}
      leadingIcon={icon}
      title={label}
      titleMaxFontSizeMultiplier={1.2}
      accessibilityLabel={label}
      onPress={() => {
        onClose();
        onPress();
      }}
    />
  ));
}
