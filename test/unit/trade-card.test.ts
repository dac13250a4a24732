import { expect, test } from 'vitest';
import { formatCardText } from '../../src/domain/trade-card';

function createCard(offers, wishlist) {
  return {
    title: '交換希望',
    offers: { heading: '譲', caption: '', entries: offers },
    wishlist: { heading: '求', caption: '', entries: wishlist },
  };
}

test('the text groups entries by series, whatever the order of selection', () => {
  const offers = [
    { name: 'トースト', seriesName: 'パン', countLabel: '2個' },
    { name: 'ねこ', seriesName: 'どうぶつ', countLabel: '1個' },
    { name: 'ベーグル', seriesName: 'パン', countLabel: '1個' },
  ];
  expect(formatCardText(createCard(offers, []))).toBe(
    '交換希望\n\n【譲】\nパン\n• トースト (2個)\n• ベーグル (1個)\nどうぶつ\n• ねこ (1個)',
  );
});

test('the text omits a section without entries', () => {
  const card = createCard([], [{ name: 'いぬ', seriesName: 'どうぶつ' }]);
  expect(formatCardText(card)).toBe('交換希望\n\n【求】\nどうぶつ\n• いぬ');
});
