/** The limit for each of a card's two sections. It keeps the image legible and its bitmap bounded. */
export const MAX_SECTION_ENTRIES = 30;

export interface CardEntry {
  name: string;
  seriesName: string;
}

export interface CardOffer extends CardEntry {
  photoPath: string;
  /** The number of available spares, such as "2 spares". */
  countLabel: string;
}

export interface CardSection<Entry extends CardEntry> {
  heading: string;
  caption: string;
  entries: Entry[];
}

/** The translated content of an offer/want card. A section without entries is omitted. */
export interface TradeCard {
  title: string;
  offers: CardSection<CardOffer>;
  wishlist: CardSection<CardEntry>;
}

/** Maps each series name to its entries, in order of first appearance. */
export function groupBySeries<Entry extends CardEntry>(entries: Entry[]): Map<string, Entry[]> {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    groups.set(entry.seriesName, [...(groups.get(entry.seriesName) ?? []), entry]);
  }
  return groups;
}

function formatSectionLines<Entry extends CardEntry>(
  { heading, entries }: CardSection<Entry>,
  formatEntry: (entry: Entry) => string,
): string[] {
  if (entries.length === 0) return [];
  const seriesLines = [...groupBySeries(entries)].flatMap(([seriesName, seriesEntries]) => [
    seriesName,
    ...seriesEntries.map((entry) => `• ${formatEntry(entry)}`),
  ]);
  return ['', `【${heading}】`, ...seriesLines];
}

export function formatCardText({ title, offers, wishlist }: TradeCard): string {
  return [
    title,
    ...formatSectionLines(offers, (offer) => `${offer.name} (${offer.countLabel})`),
    ...formatSectionLines(wishlist, (kind) => kind.name),
  ].join('\n');
}
