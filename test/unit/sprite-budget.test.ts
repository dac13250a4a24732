import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  getSpriteByteSize,
  selectSpriteResolutions,
  SPRITE_BUDGET_BYTES,
} from '../../src/domain/sprite-budget';

test('the sprites of any shelf fit in the budget', () => {
  const scaleArbitrary = fc.double({ min: 0.2, max: 3, noNaN: true });
  const property = fc.property(
    fc.array(scaleArbitrary, { maxLength: 200, size: 'max' }),
    (scales) => {
      const placements = scales.map((scale, index) => ({ photoPath: `${index}.png`, scale }));
      const byteSizes = [...selectSpriteResolutions(placements, 1200).values()].map(
        getSpriteByteSize,
      );
      expect(byteSizes.reduce((sum, size) => sum + size, 0)).toBeLessThanOrEqual(
        SPRITE_BUDGET_BYTES,
      );
    },
  );
  fc.assert(property, { seed: 1 });
});

test('a photo placed twice gets one sprite, sized for the larger placement', () => {
  const placements = [3, 0.2].map((scale) => ({ photoPath: 'toast.png', scale }));
  expect([...selectSpriteResolutions(placements, 1200)]).toEqual([['toast.png', 960]]);
});
