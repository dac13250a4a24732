import { StackActions } from '@react-navigation/native';
import type { SkImage } from '@shopify/react-native-skia';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveTracedPhoto } from '../../data/tracing';
import { getImageSize } from '../../drawing/pixels';
import type { ScreenProps } from '../../routes';
import { AppButton } from '../../ui/components/buttons';
import { Screen } from '../../ui/components/screen';
import { useStore } from '../../ui/contexts';
import { useFeedback } from '../../ui/feedback/feedback-provider';
import { useFormLifecycle } from '../../ui/forms/use-form-lifecycle';
import { DEFAULT_TOOL_SETTINGS } from './tools';
import { TraceCanvas } from './trace-canvas';
import { TraceHint } from './trace-hint';
import { TraceToolbar } from './trace-toolbar';
import { useTracedToys } from './use-traced-toys';
import { useViewport } from './use-viewport';
import { writeSubjects } from './write-subjects';

export interface TraceEditorProps extends ScreenProps<'Trace'> {
  photo: SkImage;
}

export function TraceEditor({
  photo,
  navigation,
  route: { params },
}: TraceEditorProps): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const { showNotice } = useFeedback();
  const allowsSeveralToys = 'returnTo' in params;
  const tracing = useTracedToys(photo, allowsSeveralToys);
  const view = useViewport(getImageSize(photo));
  const lifecycle = useFormLifecycle(tracing.canUndo);
  const [settings, setSettings] = useState(DEFAULT_TOOL_SETTINGS);

  async function submitToys(): Promise<void> {
    const toys = await tracing.waitForToys();
    // A pending loop found nothing, and has shown its own notice.
    if (toys.length === 0) return;
    const tracedSubjects = await writeSubjects(store, photo, toys);
    const [firstSubject] = tracedSubjects;
    if (!firstSubject) {
      showNotice(t('trace.nothingLeft'));
    } else if ('returnTo' in params) {
      lifecycle.finish(() =>
        navigation.dispatch(
          StackActions.popTo(params.returnTo, { tracedSubjects }, { merge: true }),
        ),
      );
    } else {
      await saveTracedPhoto(store, params.itemId, firstSubject);
      showNotice(t('trace.saved'));
      lifecycle.finish();
    }
  }

  return (
    <Screen
      title={t('common.traceToy')}
      leading="close"
      footer={
        <>
          <TraceToolbar tracing={tracing} view={view} settings={settings} onChange={setSettings} />
          <AppButton
            mode="contained"
            disabled={!tracing.canUndo}
            loading={lifecycle.isRunning}
            onPress={() => lifecycle.run(submitToys)}
          >
            {t(allowsSeveralToys ? 'common.done' : 'common.save')}
          </AppButton>
        </>
      }
    >
      <TraceHint tool={settings.tool} tracing={tracing} allowsSeveralToys={allowsSeveralToys} />
      <TraceCanvas photo={photo} tracing={tracing} settings={settings} view={view} />
    </Screen>
  );
}
