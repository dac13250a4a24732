import { Image } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { formatCardText, type TradeCard } from '../../domain/trade-card';
import type { SourcePhoto } from '../../services';
import { EmptyState } from '../../ui/components/empty-state';
import { useServices } from '../../ui/contexts';
import { layout, radius } from '../../ui/theme';
import { writeCardPreview } from './card-export';

/** Shows the same image that sharing produces. */
export function CardPreview({ card }: { card: TradeCard }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [preview, setPreview] = useState<SourcePhoto | 'pending' | 'failed'>('pending');

  useEffect(() => {
    let isCurrent = true;
    const pendingPreview = writeCardPreview(services, card);
    pendingPreview.then(
      (image) => isCurrent && setPreview(image),
      () => isCurrent && setPreview('failed'),
    );
    return () => {
      isCurrent = false;
      // A failed render has no file to delete.
      pendingPreview
        .then(({ uri }) => services.files.deleteTemporaryFile(uri))
        .catch(() => undefined);
    };
  }, [services, card]);

  if (preview === 'failed') return <EmptyState message={t('trades.previewFailed')} />;
  if (preview === 'pending') {
    return <ActivityIndicator accessibilityLabel={t('trades.rendering')} style={layout.fill} />;
  }
  return (
    <ScrollView contentContainerStyle={layout.content}>
      <Image
        accessible
        accessibilityLabel={`${t('trades.previewLabel')}\n${formatCardText(card)}`}
        source={{ uri: preview.uri }}
        cachePolicy="none"
        style={[styles.image, { aspectRatio: preview.width / preview.height }]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ image: { borderRadius: radius.sm } });
