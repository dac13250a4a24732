export const en = {
  title: 'Series',
  edit: 'Edit series',
  create: 'New series',
  spendSummary: '{{totals}} ({{duplicateSpend}} on duplicates)',
  chanceNextIsNew: '{{percent}}% chance that the next pull is new',
  oddsDetail:
    'Expect {{expectedPulls, number}} more pulls ({{cost}}) to finish, or {{pullsFor90Percent}} for a 90% chance. This assumes equal odds for every kind.',
  missing: 'Missing',
  nameMissingHint: 'Tap to name it',
  missingKindTitle: 'Missing kind',
  wishlist: 'Wanted',
  removeName: 'Remove name',
  name: 'Series name',
  price: 'Price',
  cover: 'Cover',
  coverHint: 'With none chosen, the newest item is the cover.',
  delete: 'Delete series',
  deleteMessage:
    "This deletes {{totals}}, with their photos and shelf placements. It can't be undone.",
  tooManyKinds:
    'You have {{ownedKinds}} kinds, but the total is {{totalKinds}}. Raise the total, or merge items that are the same toy: open one and choose Edit item.',
  raiseTotal: 'Raise total to {{ownedKinds}}',
};

export const ja: typeof en = {
  title: 'シリーズ',
  edit: 'シリーズを編集',
  create: 'シリーズを追加',
  spendSummary: '{{totals}}（うちダブり{{duplicateSpend}}）',
  chanceNextIsNew: '次の1回で未所持が出る確率 {{percent}}%',
  oddsDetail:
    'コンプまで平均あと{{expectedPulls, number}}回（{{cost}}）。{{pullsFor90Percent}}で90%の確率でそろいます。全種が同じ確率で出る場合の目安です。',
  missing: '未所持',
  nameMissingHint: 'タップで名前を登録',
  missingKindTitle: '未所持のアイテム',
  wishlist: '求（ほしい）',
  removeName: '名前を消す',
  name: 'シリーズ名',
  price: '1回の価格',
  cover: 'カバー',
  coverHint: '選ばない場合は、いちばん新しいアイテムがカバーになります。',
  delete: 'シリーズを削除',
  deleteMessage: '{{totals}}の記録と、写真・棚の配置を削除します。元には戻せません。',
  tooManyKinds:
    '全{{totalKinds}}種のシリーズに{{ownedKinds}}種あります。種類数を増やすか、同じものを「アイテムを編集」からまとめてください。',
  raiseTotal: '全{{ownedKinds}}種にする',
};
