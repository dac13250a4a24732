import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { clamp } from '../../../domain/geometry';
import type { Point } from '../../../services';
import { radius, spacing } from '../../../ui/theme';
import { MenuItems, type MenuItemsProps } from '../menu-items';

interface PlacementMenuProps extends MenuItemsProps {
  /** The long press, in points from the top left corner of the canvas. */
  position: Point;
  canvasWidth: number;
}

const MENU_WIDTH = 200;
const ITEM_HEIGHT = 48;

/** Opens clear of the finger that is still down, and closes at the next tap on the canvas. */
export function PlacementMenu({
  position,
  canvasWidth,
  items,
  onClose,
}: PlacementMenuProps): ReactElement {
  const left = clamp(
    position.x - MENU_WIDTH / 2,
    spacing.sm,
    canvasWidth - MENU_WIDTH - spacing.sm,
  );
  const topWhenAbove = position.y - spacing.xl - items.length * ITEM_HEIGHT;
  const top = topWhenAbove >= spacing.sm ? topWhenAbove : position.y + spacing.xl;
  return (
    <>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <Surface
        role="menu"
        elevation={3}
        style={[styles.menu, { left, top }]}
        onAccessibilityEscape={onClose}
      >
        <MenuItems items={items} onClose={onClose} />
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', width: MENU_WIDTH, borderRadius: radius.md },
});
