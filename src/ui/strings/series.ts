export const en = {
  title: 'Series',
  edit: 'Edit series',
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
