import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes';
import { AppButton } from '../../ui/components/buttons';
import { useAction } from '../../ui/hooks/use-action';
import { useFormPhoto } from './form-photos';

export function TraceButton({ photoKey }: { photoKey: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute<ScreenProps<'Record' | 'CutoutReview'>['route']>();
  const action = useAction();
  const { staged } = useFormPhoto(photoKey);

  async function openTrace(): Promise<void> {
    const photoPath = await staged.resolvePath();
    // The form may have closed while its photo was being written.
    if (navigation.isFocused()) navigation.navigate('Trace', { photoPath, returnTo: route.name });
  }

  return (
    <AppButton icon="lasso" loading={action.isRunning} onPress={() => action.run(openTrace)}>
      {t('common.traceToy')}
    </AppButton>
  );
}
