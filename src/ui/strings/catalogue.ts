export const en = {
  empty: 'No pulls yet — tap + to record your first capsule.',
};

export const ja: typeof en = {
  empty: 'まだ記録がありません。\n＋から最初のカプセルを記録しましょう。',
};
