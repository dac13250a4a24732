import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon, Text, TouchableRipple } from 'react-native-paper';
import type { Shelf } from '../../../data/shelves';
import { arrangeOnBoards, getBoards } from '../../../domain/shelf-layout';
import { DEFAULT_SHAPE } from '../../../domain/toy-shape';
import { useServices } from '../../../ui/contexts';
import { useAction } from '../../../ui/hooks/use-action';
import { layout, radius, spacing, useAppTheme } from '../../../ui/theme';
import { importShelfImage, loadShapesByItemId } from '../rendering/lazy-rendering';
import type { PlacementEditor } from './use-placement-editor';

interface ToolbarButtonProps {
  icon: string;
  label: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
  /** The button shows progress, and ignores presses, until this settles. */
  onPress(): void | Promise<void>;
}

function ToolbarButton({
  icon,
  label,
  isPrimary = false,
  isDisabled = false,
  onPress,
}: ToolbarButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const action = useAction();
  const backgroundColor = isPrimary ? colors.primary : colors.surfaceVariant;
  const color = isPrimary ? colors.onPrimary : colors.onSurface;
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={action.isRunning}
      borderless
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
      onPress={() => action.run(async () => onPress())}
    >
      <View style={styles.buttonContent}>
        <View style={[layout.center, styles.iconContainer, { backgroundColor }]}>
          {action.isRunning ? (
            <ActivityIndicator size={18} color={color} />
          ) : (
            <Icon source={icon} size={22} color={color} />
          )}
        </View>
        <Text
          variant="labelMedium"
          numberOfLines={1}
          maxFontSizeMultiplier={1.05}
          adjustsFontSizeToFit
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

export function EditorToolbar({
  shelf,
  editor,
}: {
  shelf: Shelf;
  editor: PlacementEditor;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { id: shelfId, background } = shelf;
  const { placements, editPlacements } = editor;

  async function arrangePlacements(): Promise<void> {
    const shapes = await loadShapesByItemId(services, placements);
    editPlacements((rows) =>
      arrangeOnBoards(
        getBoards(background),
        rows,
        (row) => shapes.get(row.itemId) ?? DEFAULT_SHAPE,
      ),
    );
  }

  async function shareShelf(): Promise<void> {
    const { shareShelfImage } = await importShelfImage(services);
    await shareShelfImage(services, { background, placements });
  }

  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        icon="plus"
        label={t('shelves.addItems')}
        isPrimary
        onPress={() => navigation.navigate('ShelfItemPicker', { shelfId })}
      />
      <ToolbarButton
        icon="image-outline"
        label={t('shelves.background')}
        onPress={() => navigation.navigate('BackgroundPicker', { shelfId })}
      />
      <ToolbarButton
        icon="auto-fix"
        label={t('shelves.tidyUp')}
        isDisabled={placements.length === 0}
        onPress={arrangePlacements}
      />
      <ToolbarButton icon="export-variant" label={t('common.share')} onPress={shareShelf} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  button: { flex: 1, borderRadius: radius.md },
  disabled: { opacity: 0.4 },
  buttonContent: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  iconContainer: { width: 56, height: 34, borderRadius: radius.full },
});
