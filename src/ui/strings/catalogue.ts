export const en = {
  empty: 'No pulls yet — tap + to record your first capsule.',
  noMatches: 'Nothing in your collection matches.',
  ownedIn: 'You have {{pullCount, number}} · {{seriesName}}',
  duplicates: 'Duplicates',
  sortBy: 'Sort: {{sortLabel}}',
  sorts: { recent: 'Recent', name: 'Name', completion: 'Completion', spend: 'Spend' },
  filters: { inProgress: 'In progress', complete: 'Completed', hasDuplicates: 'Has duplicates' },
};

export const ja: typeof en = {
  empty: 'まだ記録がありません。\n＋から最初の1個を記録しよう。',
  noMatches: 'コレクションには見つかりません。',
  ownedIn: '{{pullCount, number}}個所持・{{seriesName}}',
  duplicates: 'ダブり一覧',
  sortBy: '並び順：{{sortLabel}}',
  sorts: { recent: '新しい順', name: '名前順', completion: 'コンプ率順', spend: '金額順' },
  filters: { inProgress: '収集中', complete: 'コンプ済み', hasDuplicates: 'ダブりあり' },
};
