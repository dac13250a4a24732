import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from 'react-native-paper';
import type { Point } from '../../services';
import { radius } from '../../ui/theme';

interface PopupMenuProps {
  /** In window coordinates. */
  anchor: Point;
  items: { icon: string; label: string; onPress(): void }[];
  /** Called on dismissal, and before an item's `onPress`. */
  onClose(): void;
}

/** Visible while mounted. */
export function PopupMenu({ anchor, items, onClose }: PopupMenuProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Menu
      visible
      anchor={anchor}
      overlayAccessibilityLabel={t('common.cancel')}
      contentStyle={{ borderRadius: radius.md }}
      onDismiss={onClose}
    >
      {items.map(({ icon, label, onPress }) => (
        <Menu.Item
          key={label}
          leadingIcon={icon}
          title={label}
          accessibilityLabel={label}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Menu>
  );
}
