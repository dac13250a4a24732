import { describe, expect, test } from 'vitest';
import { SHELF_SIZE, TOY_EDGE } from '../../src/domain/placement';
import { PRESET_BOARDS, PRESET_KEYS } from '../../src/domain/shelf-presets';

const WATERMARK_TOP = 1 - 120 / SHELF_SIZE.height;
const TOY_HEIGHT = TOY_EDGE / SHELF_SIZE.height;

describe.each(PRESET_KEYS)('the boards of the %s preset', (key) => {
  const boards = PRESET_BOARDS[key];

  test('lie within the width of the canvas', () => {
    for (const { left, right } of boards) {
      expect(left).toBeGreaterThanOrEqual(0);
      expect(right).toBeGreaterThan(left);
      expect(right).toBeLessThanOrEqual(1);
    }
  });

  test('keep their clearance below the previous board or the top of the canvas', () => {
    boards.forEach(({ y, clearance }, index) => {
      expect(y - clearance).toBeGreaterThanOrEqual(boards[index - 1]?.y ?? 0);
    });
  });

  test('have clearance for a toy at scale 1', () => {
    for (const { clearance } of boards) expect(clearance).toBeGreaterThanOrEqual(TOY_HEIGHT);
  });

  test('end above the watermark', () => {
    expect(boards.at(-1)?.y).toBeLessThanOrEqual(WATERMARK_TOP);
  });
});
