import { useCallback, useState } from 'react';
import type { ItemChoice } from '../../../data/item-choices';
import { getSeriesDetail } from '../../../data/series-detail';
import { useStore } from '../../../ui/contexts';

type SelectedItem = Pick<ItemChoice, 'id' | 'seriesId' | 'photoPath'>;

export interface ItemSelection {
  /** In the order of selection. It is independent of the search text. */
  items: SelectedItem[];
  toggleItem(item: SelectedItem): void;
  /** Also selects the items that the search hides or that are on a later page. */
  selectSeries(seriesId: string): Promise<void>;
  deselectSeries(seriesId: string): void;
}

export function useItemSelection(): ItemSelection {
  const store = useStore();
  const [items, setItems] = useState<SelectedItem[]>([]);

  function setSeriesItems(seriesId: string, seriesItems: SelectedItem[]): void {
    setItems((previous) => [
      ...previous.filter((item) => item.seriesId !== seriesId),
      ...seriesItems,
    ]);
  }

  const toggleItem = useCallback((item: SelectedItem) => {
    setItems((previous) => {
      const others = previous.filter(({ id }) => id !== item.id);
      return others.length < previous.length ? others : [...previous, item];
    });
  }, []);

  return {
    items,
    toggleItem,
    async selectSeries(seriesId) {
      const series = await store.read((db) => getSeriesDetail(db, seriesId));
      setSeriesItems(seriesId, series.items);
    },
    deselectSeries: (seriesId) => setSeriesItems(seriesId, []),
  };
}
