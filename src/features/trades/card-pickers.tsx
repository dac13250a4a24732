import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import {
  type DuplicateItem,
  listDuplicateItems,
  listWishlistKinds,
  type WishlistKind,
} from '../../data/trades';
import { Capsule } from '../../ui/components/capsule';
import { layout } from '../../ui/theme';
import { cardColors } from './card/colors';
import { EntryPicker, type SelectionProps } from './entry-picker';
import { SpareSummary } from './spare-summary';

export function OfferPicker(selection: SelectionProps<DuplicateItem>): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryPicker
      {...selection}
      queryName="availableSpares"
      listRows={(db, searchText, page) =>
        listDuplicateItems(db, { filter: 'available', searchText }, page)
      }
      emptyMessage={t('trades.empty.available')}
      renderRowContent={(item) => <SpareSummary item={item} />}
    />
  );
}

export function WishlistPicker(selection: SelectionProps<WishlistKind>): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryPicker
      {...selection}
      queryName="wishlistKinds"
      listRows={listWishlistKinds}
      emptyMessage={t('trades.empty.wishlist')}
      renderRowContent={(kind) => (
        <>
          <Capsule size={36} color={cardColors.wishlistCapsule} />
          <Text variant="titleSmall" style={layout.fill}>
            {kind.name}
          </Text>
        </>
      )}
    />
  );
}
