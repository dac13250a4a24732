import { subDays } from 'date-fns/subDays';
import type { Store } from '../../src/data/store';
import { toCalendarDate } from '../../src/domain/dates';
import type { Ledger } from './ledger';
import { loadCollection } from './load-collection';
import { createSampleShelves } from './sample-shelves';

type SampleItem = [name: string, rarity: string | null, pullAgesInDays: number[]];

const SAMPLE_SERIES: {
  name: string;
  price: number;
  totalKinds: number | null;
  items: SampleItem[];
}[] = [
  {
    name: 'Mini Bakery',
    price: 300,
    totalKinds: 6,
    items: [
      ['Toast', 'Common', [64, 33, 5]],
      ['Melon Pan', 'Common', [33, 19, 2, 0]],
      ['Croissant', 'Common', [19]],
      ['Doughnut', 'Rare', [5, 0]],
      ['Pudding', 'Secret', [2]],
    ],
  },
  {
    name: 'Cat Hats',
    price: 400,
    totalKinds: 4,
    items: [
      ['Chef', 'Common', [96, 47, 12]],
      ['Wizard', 'Rare', [47, 3]],
      ['Crown', 'Secret', [12]],
      ['Strawberry', 'Common', [1]],
    ],
  },
  {
    name: 'Deep Sea Friends',
    price: 500,
    totalKinds: 7,
    items: [
      ['Whale', 'Common', [210, 150]],
      ['Anglerfish', 'Rare', [150]],
      ['Octopus', 'Common', [122, 75, 26]],
      ['Jellyfish', 'Common', [3]],
    ],
  },
  {
    name: 'おにぎりん',
    price: 200,
    totalKinds: 5,
    items: [
      ['やき', 'Rare', [300]],
      ['しゃけ', 'Common', [270, 180]],
      ['まめ', 'Common', [180, 40, 6]],
      ['うめ', 'Common', [40, 6]],
    ],
  },
  {
    name: 'Rainy Day Frogs',
    price: 300,
    totalKinds: null,
    items: [
      ['Bow Tie', null, [400, 340]],
      ['Golden', 'Secret', [340]],
      ['Lily Pad', null, [240, 58]],
    ],
  },
];

function createSampleLedger(now: Date): Ledger {
  const ledger: Ledger = { series: [], items: [], pulls: [] };
  const toTimestamp = (ageInDays: number): string => subDays(now, ageInDays).toISOString();

  for (const { name: seriesId, price, totalKinds, items } of SAMPLE_SERIES) {
    const seriesAge = Math.max(...items.flatMap(([, , pullAges]) => pullAges));
    ledger.series.push({
      id: seriesId,
      name: seriesId,
      defaultPrice: price,
      totalKinds,
      createdAt: toTimestamp(seriesAge),
    });
    for (const [name, rarity, pullAges] of items) {
      ledger.items.push({
        id: name,
        seriesId,
        name,
        rarity,
        createdAt: toTimestamp(Math.max(...pullAges)),
      });
      for (const age of pullAges) {
        ledger.pulls.push({
          id: `${name}-${age}`,
          itemId: name,
          date: toCalendarDate(subDays(now, age)),
          amount: price,
          createdAt: toTimestamp(age),
        });
      }
    }
  }
  return { ...ledger, ...createSampleShelves(now) };
}

/** Its dates are relative to today, so that Stats always opens on a month with pulls. */
export function loadSampleCollection(store: Store): Promise<void> {
  return loadCollection(store, createSampleLedger(store.services.clock.getCurrentTime()));
}
