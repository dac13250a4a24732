export const en = {
  title: 'Journal',
  periodTitle: 'Journal · {{period}}',
  shareCsv: 'Share as CSV',
  columns: { date: 'Date', seriesName: 'Series', itemName: 'Item', amount: 'Amount', note: 'Note' },
};

export const ja: typeof en = {
  title: 'ガチャ日記',
  periodTitle: '{{period}}の日記',
  shareCsv: 'CSVでシェア',
  columns: {
    date: '日付',
    seriesName: 'シリーズ',
    itemName: 'アイテム',
    amount: '金額',
    note: 'メモ',
  },
};
