export const en = {
  wood: 'Wooden shelf',
  glass: 'Glass case',
  pastel: 'Pastel steps',
  tatami: 'Tatami alcove',
  pegboard: 'Pegboard',
  night: 'Night sky',
  cafe: 'Café counter',
  studio: 'Studio',
};

export const ja: typeof en = {
  wood: '木の棚',
  glass: 'ガラスケース',
  pastel: 'パステルひな壇',
  tatami: '床の間',
  pegboard: '有孔ボード',
  night: '星空',
  cafe: 'カフェカウンター',
  studio: 'スタジオ',
};
