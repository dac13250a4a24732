import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_RARITIES } from '../../data/defaults';
import type { Item } from '../../data/items';
import type { Rarity } from '../../data/rarities';
import { type CalendarDate, toLocalTime } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import type { Period } from '../../domain/periods';
import { useSettings } from '../contexts';

interface Formatter {
  formatMoney(amount: number): string;
  formatDate(date: CalendarDate): string;
  formatPeriod(period: Period): string;
  formatItemName(item: Pick<Item, 'name' | 'unnamedNumber'>): string;
  formatRarity(rarity: Pick<Rarity, 'id' | 'label'>): string;
  /** Describes what a deletion removes, such as "3 items, 7 pulls, ¥2,100". */
  formatTotals(totals: { itemCount?: number; pullCount: number; spend: number }): string;
}

const DATE_FORMATS = {
  day: { year: 'numeric', month: 'short', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  year: { year: 'numeric' },
} as const;

export function useFormatter(): Formatter {
  const { t, i18n } = useTranslation();
  const { currencySymbol } = useSettings();
  const { language } = i18n;

  return useMemo(() => {
    function formatPeriod({ unit, key }: Period): string {
      if (unit === 'all') return t('common.allTime');
      return toLocalTime(key).toLocaleDateString(language, DATE_FORMATS[unit]);
    }
    return {
      formatPeriod,
      formatMoney: (amount) => formatMoney(amount, currencySymbol),
      formatDate: (key) => formatPeriod({ unit: 'day', key }),
      formatItemName: (item) =>
        item.name || t('common.unnamedItem', { number: item.unnamedNumber }),
      formatRarity({ id, label }) {
        // A seeded rarity follows the device language until the user renames it.
        const seed = DEFAULT_RARITIES.find((rarity) => rarity.id === id && rarity.label === label);
        return seed ? t(`common.rarities.${seed.id}`) : label;
      },
      formatTotals: ({ itemCount, pullCount, spend }) =>
        [
          ...(itemCount === undefined ? [] : [t('common.itemCount', { count: itemCount })]),
          t('common.pullCount', { count: pullCount }),
          formatMoney(spend, currencySymbol),
        ].join(t('common.listSeparator')),
    };
  }, [t, language, currencySymbol]);
}
