import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { DuplicateItem, WishlistKind } from '../../data/trades';
import type { TradeCard } from '../../domain/trade-card';
import { useFormatter } from '../../ui/hooks/use-formatter';

/** Returns the card for the selected rows in the current language, or null when none is selected. */
export function useTradeCard(
  offeredItems: DuplicateItem[],
  wishlistKinds: WishlistKind[],
): TradeCard | null {
  const { t } = useTranslation();
  const { formatItemName } = useFormatter();

  return useMemo(() => {
    if (offeredItems.length === 0 && wishlistKinds.length === 0) return null;
    return {
      title: t('trades.card.title'),
      offers: {
        heading: t('trades.card.offerHeading'),
        caption: t('trades.card.offerCaption'),
        entries: offeredItems.map((item) => ({
          name: formatItemName(item),
          seriesName: item.seriesName,
          photoPath: item.photoPath,
          countLabel: t('trades.card.spareCount', { count: item.availableCount }),
        })),
      },
      wishlist: {
        heading: t('trades.card.wishlistHeading'),
        caption: t('trades.card.wishlistCaption'),
        entries: wishlistKinds,
      },
    };
  }, [t, formatItemName, offeredItems, wishlistKinds]);
}
