import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { deleteDraft, findDraft } from '../../data/drafts';
import { AppButton } from '../../ui/components/buttons';
import { Panel } from '../../ui/components/panel';
import { Photo } from '../../ui/components/photo';
import { useStore } from '../../ui/contexts';
import { useDiscardConfirmation } from '../../ui/forms/use-form-lifecycle';
import { useAction } from '../../ui/hooks/use-action';
import { useRead } from '../../ui/queries';
import { layout, radius, spacing } from '../../ui/theme';

/** Offers the form that was open when the process was killed. */
export function DraftBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const action = useAction();
  const confirmDiscard = useDiscardConfirmation();
  const draft = useRead(['draft'], findDraft);
  const [photoPath] = Object.values(draft?.photoPaths ?? {});
  if (!draft || photoPath === undefined) return null;

  async function discardDraft(draftId: string): Promise<void> {
    if (await confirmDiscard()) await deleteDraft(store, draftId);
  }

  return (
    <View style={styles.container}>
      <Panel>
        <View style={layout.row}>
          <Photo photoPath={photoPath} style={styles.photo} />
          <Text variant="titleSmall" maxFontSizeMultiplier={1.3} style={layout.fill}>
            {t('record.draftFound')}
          </Text>
        </View>
        <View style={[layout.wrappingRow, styles.actions]}>
          <AppButton onPress={() => action.run(() => discardDraft(draft.id))}>
            {t('forms.discard')}
          </AppButton>
          <AppButton
            mode="contained-tonal"
            onPress={() => navigation.navigate('Record', { draft })}
          >
            {t('record.resumeDraft')}
          </AppButton>
        </View>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  photo: { width: 48, height: 48, borderRadius: radius.sm },
  actions: { justifyContent: 'flex-end' },
});
