export const en = {
  empty: 'No shelves yet — create one to show off your favourites.',
};

export const ja: typeof en = {
  empty: 'まだ棚がありません。棚を作ってお気に入りを飾りましょう。',
};
