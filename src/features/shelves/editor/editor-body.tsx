import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlacedItem } from '../../../data/placements';
import type { ShelfBackground } from '../../../domain/shelf-layout';
import { createLazySkiaComponent } from '../../../drawing/lazy-skia-component';
import type { Point } from '../../../services';
import { AppIconButton } from '../../../ui/components/buttons';
import { Caption } from '../../../ui/components/caption';
import { useFormatter } from '../../../ui/hooks/use-formatter';
import { layout, spacing } from '../../../ui/theme';
import { ShelfViewport } from '../shelf-viewport';
import { MENU_ACTIONS, PLACEMENT_ACTIONS } from './placement-actions';
import { PlacementMenu } from './placement-menu';
import type { PlacementEditor } from './use-placement-editor';

const EditorCanvas = createLazySkiaComponent(
  async () => (await import('./editor-canvas')).EditorCanvas,
);

interface EditorBodyProps {
  background: ShelfBackground;
  editor: PlacementEditor;
}

/** The canvas, and below it Undo, Redo and the selected toy's actions. */
export function EditorBody({ background, editor }: EditorBodyProps): ReactElement {
  const { t } = useTranslation();
  const { formatItemName } = useFormatter();
  const { placements, editPlacements } = editor;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // The menu belongs to one snapshot of the placements, so any edit closes it.
  const [menu, setMenu] = useState<{ position: Point; placements: PlacedItem[] } | null>(null);

  const selected = placements.find((placement) => placement.id === selectedId);
  const hint = t(placements.length === 0 ? 'shelves.emptyEditor' : 'shelves.gestureHint');
  const menuItems = selected
    ? MENU_ACTIONS.map(({ name, icon }) => ({
        icon,
        label: t(`shelves.actions.${name}`),
        onPress: () => editPlacements((rows) => PLACEMENT_ACTIONS[name](rows, selected.id)),
      }))
    : [];

  return (
    <>
      <ShelfViewport>
        {(width) => (
          <>
            <EditorCanvas
              background={background}
              placements={placements}
              width={width}
              editPlacements={editPlacements}
              onSelectionChange={setSelectedId}
              onMoveStart={() => setMenu(null)}
              onLongPress={(position) => setMenu({ position, placements })}
            />
            {menu?.placements === placements && (
              <PlacementMenu
                position={menu.position}
                canvasWidth={width}
                items={menuItems}
                onClose={() => setMenu(null)}
              />
            )}
          </>
        )}
      </ShelfViewport>
      <View style={styles.editBar}>
        <AppIconButton
          icon="undo"
          label={t('common.undo')}
          disabled={!editor.canUndo}
          onPress={editor.undoEdit}
        />
        <AppIconButton
          icon="redo"
          label={t('shelves.redo')}
          disabled={!editor.canRedo}
          onPress={editor.redoEdit}
        />
        <Caption
          variant={selected ? 'labelLarge' : 'bodySmall'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={[layout.fill, styles.status]}
        >
          {selected ? formatItemName(selected) : hint}
        </Caption>
        {menuItems.map((item) => (
          <AppIconButton key={item.label} {...item} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // A fixed height, so that selecting a toy never resizes the canvas under the finger.
  editBar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 56,
    paddingHorizontal: spacing.sm,
  },
  status: { textAlign: 'right', paddingHorizontal: spacing.sm },
});
