import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal, Text } from 'react-native-paper';
import { layout, spacing } from '../theme';
import { AppButton } from './buttons';
import { KeyboardSpacer } from './keyboard-spacer';

export interface AppDialogProps extends PropsWithChildren {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Visible while mounted. Unlike Paper's Dialog alone, it stays above the keyboard and scrolls. */
export function AppDialog(props: AppDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Portal>
      <View style={layout.fill}>
        <Dialog visible onDismiss={props.onCancel} style={styles.dialog}>
          <View role="dialog" aria-label={props.title} style={layout.shrink}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Text role="heading" variant="titleLarge" maxFontSizeMultiplier={1.5}>
                {props.title}
              </Text>
              {props.children}
            </ScrollView>
            <View style={[layout.wrappingRow, styles.actions]}>
              <AppButton onPress={props.onCancel}>
                {props.cancelLabel ?? t('common.cancel')}
              </AppButton>
              <AppButton
                mode={props.isDestructive ? 'outlined' : 'contained-tonal'}
                isDestructive={props.isDestructive}
                disabled={props.isConfirmDisabled}
                onPress={props.onConfirm}
              >
                {props.confirmLabel}
              </AppButton>
            </View>
          </View>
        </Dialog>
      </View>
      <KeyboardSpacer />
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', marginHorizontal: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  actions: { justifyContent: 'flex-end', padding: spacing.md },
});
