export const en = {
  title: 'Monthly budget',
  hint: 'Stats shows what is left. Leave it empty for no budget.',
  none: 'None',
  remaining: '{{amount}} left',
  exceeded: '{{amount}} over budget',
  usage: '{{spend}} of {{budget}} spent',
};

export const ja: typeof en = {
  title: '毎月の予算',
  hint: '残りの金額を統計に表示します。空欄にすると予算なしになります。',
  none: 'なし',
  remaining: '残り {{amount}}',
  exceeded: '{{amount}} オーバー',
  usage: '予算 {{budget}}・使った金額 {{spend}}',
};
