import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';
import { deleteShelf, renameShelf, type Shelf } from '../../data/shelves';
import type { Point } from '../../services';
import { AppIconButton } from '../../ui/components/buttons';
import { useStore } from '../../ui/contexts';
import { useFeedback } from '../../ui/feedback/feedback-provider';
import { useAction } from '../../ui/hooks/use-action';
import { radius } from '../../ui/theme';
import { MenuItems } from './menu-items';
import { ShelfNameDialog } from './shelf-name-dialog';

/** Opens a menu with Rename and Delete shelf. */
export function ShelfOptionsButton({ shelf }: { shelf: Shelf }): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const action = useAction();
  const { requestConfirmation } = useFeedback();
  const anchorView = useRef<View>(null);
  const [menuAnchor, setMenuAnchor] = useState<Point | null>(null);
  const [isRenaming, setIsRenaming] = useState(false);

  function closeMenu(): void {
    setMenuAnchor(null);
  }

  function openMenu(): void {
    anchorView.current?.measureInWindow((x, y, width) => setMenuAnchor({ x: x + width, y }));
  }

  async function confirmDeletion(): Promise<void> {
    const items = t('common.itemCount', { count: shelf.placementCount });
    const isConfirmed = await requestConfirmation({
      title: t('common.deleteTitle', { name: shelf.name }),
      message: t('shelves.deleteMessage', { items }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteShelf(store, shelf.id);
  }

  const menuItems = [
    { icon: 'pencil-outline', label: t('shelves.rename'), onPress: () => setIsRenaming(true) },
    {
      icon: 'trash-can-outline',
      label: t('shelves.delete'),
      onPress: () => action.run(confirmDeletion),
    },
  ];

  return (
    <View ref={anchorView} collapsable={false}>
      <AppIconButton
        icon="dots-vertical"
        label={t('shelves.options')}
        accessibilityHint={shelf.name}
        onPress={openMenu}
      />
      {menuAnchor && (
        <Menu
          visible
          anchor={menuAnchor}
          overlayAccessibilityLabel={t('common.cancel')}
          contentStyle={{ borderRadius: radius.md }}
          onDismiss={closeMenu}
        >
          <View role="menu">
            <MenuItems items={menuItems} onClose={closeMenu} />
          </View>
        </Menu>
      )}
      {isRenaming && (
        <ShelfNameDialog
          title={t('shelves.renameTitle')}
          confirmLabel={t('common.save')}
          initialName={shelf.name}
          onSubmit={(name) => renameShelf(store, shelf.id, name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}
