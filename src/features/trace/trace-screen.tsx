import type { SkImage } from '@shopify/react-native-skia';
import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import type { ScreenProps } from '../../routes';
import type { Services } from '../../services';
import { EmptyState } from '../../ui/components/empty-state';
import { Screen } from '../../ui/components/screen';
import { useServices } from '../../ui/contexts';
import { layout } from '../../ui/theme';
import type { TraceEditorProps } from './trace-editor';

interface EditorResources {
  TraceEditor: ComponentType<TraceEditorProps>;
  /**
   * Null when the file is missing or unreadable. It is left to the garbage collector, because the
   * canvas can draw another frame after it unmounts.
   */
  photo: SkImage | null;
}

async function loadEditorResources(
  services: Services,
  photoPath: string,
): Promise<EditorResources> {
  await services.loadSkia();
  const { loadImage } = await import('../../drawing/load-image');
  const { TraceEditor } = await import('./trace-editor');
  return { TraceEditor, photo: await loadImage(services, photoPath) };
}

export function TraceScreen(props: ScreenProps<'Trace'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { photoPath } = props.route.params;
  const { data: resources } = useQuery({
    queryKey: ['traceEditor', photoPath],
    queryFn: () => loadEditorResources(services, photoPath),
    staleTime: 'static',
    gcTime: 0,
  });

  if (resources?.photo) return <resources.TraceEditor photo={resources.photo} {...props} />;
  return (
    <Screen title={t('common.traceToy')} leading="close">
      {resources ? (
        <EmptyState message={t('trace.photoMissing')} />
      ) : (
        <ActivityIndicator aria-label={t('trace.loading')} style={layout.fill} />
      )}
    </Screen>
  );
}
