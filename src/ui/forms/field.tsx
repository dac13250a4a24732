import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Caption } from '../components/caption';
import { layout, spacing, useAppTheme } from '../theme';

interface FieldProps extends PropsWithChildren {
  label: string;
  hint?: string;
  errorMessage?: string;
}

export function ErrorText({ message }: { message: string | undefined }): ReactElement | null {
  const { colors } = useAppTheme();
  if (!message) return null;
  return (
    <Text role="alert" variant="bodyMedium" style={{ color: colors.error }}>
      {message}
    </Text>
  );
}

/** A labelled control. The error is above it, where the footer and the keyboard cannot cover it. */
export function Field({ label, hint, errorMessage, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Caption variant="labelLarge">{label}</Caption>
      <ErrorText message={errorMessage} />
      {children}
      {hint !== undefined && <Caption variant="bodySmall">{hint}</Caption>}
    </View>
  );
}

/** One line of chips that scrolls to the screen's edges. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.chipRow}
      contentContainerStyle={[layout.row, styles.chipRowContent]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  chipRow: { flexGrow: 0, marginHorizontal: -spacing.md },
  chipRowContent: { paddingHorizontal: spacing.md },
});
