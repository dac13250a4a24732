import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../ui/components/empty-state';
import { getErrorMessage } from '../ui/strings/error-message';
import { layout, useAppTheme } from '../ui/theme';

export function FailureScreen({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      <EmptyState message={getErrorMessage(t, error)} />
    </View>
  );
}
