import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ItemSummary } from '../../data/items';
import { useFormatter } from '../hooks/use-formatter';
import { layout } from '../theme';
import { BadgeCorner, PullCountBadge, RarityBadge } from './badges';
import { Caption } from './caption';
import { GridCard, GridCardTitle } from './grid';
import { Photo } from './photo';

interface ItemCardProps {
  item: ItemSummary;
  caption?: string;
}

export const ItemCard = memo(function ItemCard({ item, caption }: ItemCardProps): ReactElement {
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
      <GridCardTitle>{formatItemName(item)}</GridCardTitle>
      {caption !== undefined && (
        <Caption variant="bodySmall" numberOfLines={2}>
          {caption}
        </Caption>
      )}
      {item.rarity && (
        <View style={layout.row}>
          <RarityBadge rarity={item.rarity} />
        </View>
      )}
    </GridCard>
  );
});
