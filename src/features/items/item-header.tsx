import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { listItemPhotoPaths } from '../../data/item-photos';
import type { ItemDetail } from '../../data/items';
import { isCutoutPath } from '../../photos/paths';
import { BadgeCorner, PullCountBadge, RarityBadge } from '../../ui/components/badges';
import { AppButton } from '../../ui/components/buttons';
import { Caption } from '../../ui/components/caption';
import { Panel } from '../../ui/components/panel';
import { Photo } from '../../ui/components/photo';
import { useStore } from '../../ui/contexts';
import { useAction } from '../../ui/hooks/use-action';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { layout, radius, spacing } from '../../ui/theme';

export function ItemHeader({ item }: { item: ItemDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatItemName, formatMoney } = useFormatter();
  const store = useStore();
  const action = useAction();

  // A cut-out has lost the pixels around the toy, so tracing starts from a whole photo if one exists.
  async function openTrace(): Promise<void> {
    const photoPaths = await store.read((db) => listItemPhotoPaths(db, item.id));
    const photoPath = photoPaths.find((path) => !isCutoutPath(path)) ?? item.photoPath;
    navigation.navigate('Trace', { photoPath, itemId: item.id });
  }

  return (
    <View style={styles.header}>
      <View>
        <Photo photoPath={item.photoPath} isFullSize style={styles.photo} />
        <BadgeCorner>
          <PullCountBadge pullCount={item.pullCount} />
        </BadgeCorner>
      </View>
      <Panel>
        <View style={layout.wrappingRow}>
          <Text role="heading" variant="titleLarge" style={layout.shrink}>
            {formatItemName(item)}
          </Text>
          {item.rarity && <RarityBadge rarity={item.rarity} />}
        </View>
        <View style={[layout.wrappingRow, styles.total]}>
          <Caption>{t('items.totalSpent')}</Caption>
          <Text variant="titleLarge">{formatMoney(item.spend)}</Text>
        </View>
        <AppButton mode="contained-tonal" icon="lasso" onPress={() => action.run(openTrace)}>
          {t('common.traceToy')}
        </AppButton>
      </Panel>
      <Text role="heading" variant="titleMedium">
        {t('common.pullCount', { count: item.pullCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  photo: { aspectRatio: 5 / 4, borderRadius: radius.lg },
  total: { justifyContent: 'space-between' },
});
