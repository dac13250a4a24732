import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { getShelfScene, type ShelfScene } from '../../data/placements';
import { createLazySkiaComponent } from '../../drawing/lazy-skia-component';
import type { ScreenProps } from '../../routes';
import { AppButton } from '../../ui/components/buttons';
import { Screen } from '../../ui/components/screen';
import { useAction } from '../../ui/hooks/use-action';
import { useInitialRead } from '../../ui/queries';
import { layout, spacing } from '../../ui/theme';
import { BackgroundOptions } from './background-picker/background-options';
import { useBackgroundChoice } from './background-picker/use-background-choice';
import { ShelfViewport } from './shelf-viewport';

const ShelfPreview = createLazySkiaComponent(
  async () => (await import('./background-picker/shelf-preview')).ShelfPreview,
);

function BackgroundPicker({
  shelfId,
  scene,
}: {
  shelfId: string;
  scene: ShelfScene;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photoAction = useAction();
  const saveAction = useAction();
  const choice = useBackgroundChoice(shelfId, scene.background);
  const { options, selectedOption } = choice;

  async function confirmChoice(): Promise<void> {
    await choice.saveChoice();
    navigation.goBack();
  }

  const footer = (
    <View style={layout.row}>
      <AppButton style={layout.fill} onPress={() => navigation.goBack()}>
        {t('common.cancel')}
      </AppButton>
      <AppButton
        mode="contained"
        style={layout.fill}
        disabled={photoAction.isRunning}
        onPress={() => saveAction.run(confirmChoice)}
      >
        {t('shelves.confirm')}
      </AppButton>
    </View>
  );

  return (
    <Screen title={t('shelves.background')} leading="close" footer={footer}>
      <ShelfViewport>
        {(width) => (
          <ShelfPreview
            background={selectedOption.background}
            placements={scene.placements}
            width={width}
            label={t('shelves.preview', { background: selectedOption.label })}
            onSwipe={(step) => choice.selectOption(options.indexOf(selectedOption) + step)}
          />
        )}
      </ShelfViewport>
      <View style={[layout.row, styles.labelRow]}>
        <Text
          variant="titleMedium"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={layout.fill}
        >
          {selectedOption.label}
        </Text>
        <AppButton
          icon="image-plus"
          loading={photoAction.isRunning}
          onPress={() => photoAction.run(choice.choosePhoto)}
        >
          {t('shelves.useMyPhoto')}
        </AppButton>
      </View>
      <BackgroundOptions choice={choice} />
    </Screen>
  );
}

export function BackgroundPickerScreen({
  route,
}: ScreenProps<'BackgroundPicker'>): ReactElement | null {
  const { shelfId } = route.params;
  const scene = useInitialRead((db) => getShelfScene(db, shelfId));
  return scene ? <BackgroundPicker shelfId={shelfId} scene={scene} /> : null;
}

const styles = StyleSheet.create({
  labelRow: { paddingLeft: spacing.md, paddingRight: spacing.xs, paddingTop: spacing.xs },
});
