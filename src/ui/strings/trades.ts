export const en = {
  title: 'Duplicates',
  searchPlaceholder: 'Item or series',
  filters: { all: 'All', available: 'To trade', kept: 'Kept', traded: 'Traded' },
  empty: {
    all: 'No duplicates yet. Pull a toy twice and its spare appears here.',
    available: 'No spares to trade. A duplicate is listed here until you keep or trade it.',
    kept: 'Nothing kept. Tap a duplicate under All to keep a spare on purpose.',
    traded:
      'Nothing traded yet. Tap a duplicate under All to mark a spare as traded or given away.',
    wishlist:
      'No wanted kinds yet. In a series, tap an empty capsule, name it and mark it as wanted.',
    search: 'Nothing matches. Try a shorter name.',
  },
  counts: {
    availableCount: '{{spareCount, number}} to trade',
    keptCount: '{{spareCount, number}} kept',
    tradedCount: '{{spareCount, number}} traded',
  },
  marks: {
    kept: { label: 'Kept on purpose', add: 'Keep one', remove: 'Undo one kept' },
    traded: { label: 'Traded or given away', add: 'Mark one as traded', remove: 'Undo one traded' },
  },
  openItem: 'Open item',
  makeCard: 'Make a trade card',
  cardScreenTitle: 'Trade card',
  steps: {
    offers: 'Offer ({{entryCount}})',
    wishlist: 'Want ({{entryCount}})',
    preview: 'Preview',
  },
  next: { offers: 'Next: wanted kinds', wishlist: 'Next: preview' },
  selectAll: 'Select all',
  clearSelection: 'Select none',
  selectionCount: '{{entryCount}} chosen (up to {{maxCount}})',
  limitReached:
    'One card holds up to {{maxCount}} spares and {{maxCount}} wanted kinds. Put the rest on another card.',
  emptyCard: 'Choose a spare under Offer, or a kind under Want, to make a card.',
  previewLabel: 'Card preview',
  rendering: 'Drawing the card',
  previewFailed: "Couldn't draw the card. Check your free space, or share it as text.",
  shareImage: 'Share as image',
  shareText: 'Share as text',
  card: {
    title: 'Looking to trade',
    offerHeading: 'Offer',
    wishlistHeading: 'Want',
    offerCaption: 'Spares I can give',
    wishlistCaption: 'Kinds I am looking for',
    spareCount_one: '{{count}} spare',
    spareCount_other: '{{count, number}} spares',
  },
};

export const ja: typeof en = {
  title: 'ダブり一覧',
  searchPlaceholder: 'アイテム名・シリーズ名',
  filters: { all: 'すべて', available: '交換可', kept: 'キープ', traded: '譲渡済み' },
  empty: {
    all: 'ダブりはまだありません。同じものが出ると、ここに並びます。',
    available:
      '交換に出せるダブりはありません。キープや譲渡済みにしていないダブりが、ここに並びます。',
    kept: 'キープ中のダブりはありません。「すべて」でダブりをタップすると設定できます。',
    traded: '譲渡済みのダブりはありません。「すべて」でダブりをタップすると設定できます。',
    wishlist:
      '求めているものはまだありません。シリーズで空のカプセルをタップし、名前を付けて「求」にしましょう。',
    search: '見つかりません。もっと短い名前で試してください。',
  },
  counts: {
    availableCount: '交換可{{spareCount, number}}個',
    keptCount: 'キープ{{spareCount, number}}個',
    tradedCount: '譲渡済み{{spareCount, number}}個',
  },
  marks: {
    kept: { label: '手元にキープ', add: 'キープを1個増やす', remove: 'キープを1個戻す' },
    traded: { label: '交換・譲渡済み', add: '譲渡済みを1個増やす', remove: '譲渡済みを1個戻す' },
  },
  openItem: 'アイテムを開く',
  makeCard: '交換カードを作る',
  cardScreenTitle: '交換カード',
  steps: {
    offers: '譲（{{entryCount}}）',
    wishlist: '求（{{entryCount}}）',
    preview: 'プレビュー',
  },
  next: { offers: '次へ：求を選ぶ', wishlist: '次へ：プレビュー' },
  selectAll: 'すべて選択',
  clearSelection: '選択を解除',
  selectionCount: '{{entryCount}}種を選択（{{maxCount}}種まで）',
  limitReached:
    '1枚に載せられるのは譲・求それぞれ{{maxCount}}種までです。残りは別のカードにしてください。',
  emptyCard: '「譲」か「求」から1つ以上選ぶと、カードができます。',
  previewLabel: 'カードのプレビュー',
  rendering: 'カードを作成中',
  previewFailed: 'カードを作れませんでした。空き容量を確認するか、テキストでシェアしてください。',
  shareImage: '画像でシェア',
  shareText: 'テキストでシェア',
  card: {
    title: '交換希望',
    offerHeading: '譲',
    wishlistHeading: '求',
    offerCaption: 'お譲りできます',
    wishlistCaption: '探しています',
    spareCount_one: '{{count}}個',
    spareCount_other: '{{count, number}}個',
  },
};
