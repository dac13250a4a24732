import type { Ledger } from '../../dev/sample/ledger';

interface SeriesSeed {
  name: string;
  totalKinds?: number;
  price?: number;
  /** The number of pulls of each item, by item name. */
  pullCounts: Record<string, number>;
}

/** Builds a ledger whose pulls are all on `date`. Later series are more recent. */
export function createLedger(seriesSeeds: SeriesSeed[], date = '2026-06-15'): Ledger {
  const ledger = { series: [], items: [], pulls: [] };
  let currentTime = Date.parse('2020-01-01T00:00:00Z');
  const createTimestamp = () => new Date((currentTime += 1000)).toISOString();

  for (const { name, totalKinds = null, price = 300, pullCounts } of seriesSeeds) {
    const seriesId = `s${ledger.series.length + 1}`;
    ledger.series.push({
      id: seriesId,
      name,
      totalKinds,
      defaultPrice: price,
      createdAt: createTimestamp(),
    });
    for (const [itemName, pullCount] of Object.entries(pullCounts)) {
      const itemId = `i${ledger.items.length + 1}`;
      ledger.items.push({
        id: itemId,
        seriesId,
        name: itemName,
        rarity: null,
        createdAt: createTimestamp(),
      });
      for (let index = 0; index < pullCount; index += 1) {
        ledger.pulls.push({
          id: `p${ledger.pulls.length + 1}`,
          itemId,
          date,
          amount: price,
          createdAt: createTimestamp(),
        });
      }
    }
  }
  return ledger;
}

export const BAKERY_LEDGER = createLedger([
  { name: 'Mini Bakery', totalKinds: 4, pullCounts: { 'Melon Pan': 2, Toast: 1 } },
]);
