import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import type { ItemSummary } from '../../data/items';
import { BadgeCorner, PullCountBadge, RarityBadge } from '../../ui/components/badges';
import { GridCard } from '../../ui/components/grid';
import { Photo } from '../../ui/components/photo';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { layout } from '../../ui/theme';

export const ItemCard = memo(function ItemCard({ item }: { item: ItemSummary }): ReactElement {
  const navigation = useNavigation();
  const { formatItemName } = useFormatter();
  return (
    <GridCard
      image={
        <>
          <Photo photoPath={item.photoPath} style={layout.fill} />
          <BadgeCorner>
            <PullCountBadge pullCount={item.pullCount} />
          </BadgeCorner>
        </>
      }
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
    >
      <Text variant="titleSmall" numberOfLines={2}>
        {formatItemName(item)}
      </Text>
      {item.rarity && (
        <View style={layout.row}>
          <RarityBadge rarity={item.rarity} />
        </View>
      )}
    </GridCard>
  );
});
