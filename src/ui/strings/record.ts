export const en = {
  title: 'Record a pull',
  ownedItems: 'Already have it? Tap it',
  newKind_one: 'New! {{count}} kind so far',
  newKind_other: 'New! {{count}} kinds so far',
  newKindOfTotal: 'New! {{ownedKinds}} of {{totalKinds}}',
};

export const ja: typeof en = {
  title: 'ガチャを記録',
  ownedItems: 'ダブりならタップ',
  newKind_one: '初ゲット！ {{count}}種目',
  newKind_other: '初ゲット！ {{count}}種目',
  newKindOfTotal: '初ゲット！ 全{{totalKinds}}種中{{ownedKinds}}種',
};
