import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppError } from '../domain/errors';
import { AppButton } from '../ui/components/buttons';
import { EmptyState } from '../ui/components/empty-state';
import { getErrorMessage } from '../ui/strings/error-message';
import { layout, useAppTheme } from '../ui/theme';

/** Its only action reopens the collection. It never resets or repairs anything. */
export function FailureScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <SafeAreaView style={[layout.fill, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState
          message={error instanceof AppError ? getErrorMessage(t, error) : t('common.crashed')}
        >
          <AppButton mode="contained" onPress={() => resetErrorBoundary()}>
            {t('common.tryAgain')}
          </AppButton>
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}
