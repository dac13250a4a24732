import { subDays } from 'date-fns/subDays';
import { type Pose, TOY_EDGE } from '../../src/domain/placement';
import { getStandingPose } from '../../src/domain/shelf-layout';
import { type Board, PRESET_BOARDS, type PresetKey } from '../../src/domain/shelf-presets';
import type { Ledger } from './ledger';
import { measureDrawing } from './render-toy';
import { TOY_DRAWINGS } from './toy-drawings';

const TOY_SCALE = 0.8;

/** `rows` holds the item names on each of the preset's boards. */
const SAMPLE_SHELVES: { name: string; preset: PresetKey; rows: string[][] }[] = [
  {
    name: 'Favourites',
    preset: 'wood',
    rows: [
      ['Strawberry', 'Crown', 'Wizard', 'Chef'],
      ['Lily Pad', 'Golden', 'Bow Tie'],
      ['うめ', 'しゃけ', 'まめ'],
    ],
  },
  {
    name: 'Morning Bakery',
    preset: 'cafe',
    rows: [
      ['Doughnut', 'Pudding'],
      ['Strawberry', 'やき'],
      ['Melon Pan', 'Chef', 'Toast'],
    ],
  },
  {
    name: 'Sea of Stars',
    preset: 'night',
    rows: [
      ['Wizard', 'Jellyfish'],
      ['Whale', 'Crown', 'Golden'],
      ['Octopus', 'Bow Tie', 'Croissant', 'Anglerfish'],
    ],
  },
];

/** Returns the pose of a toy that stands `progress` (0 to 1) of the way along `board`. */
function getSamplePose(itemName: string, { left, right, y }: Board, progress: number): Pose {
  const { width, height } = measureDrawing(TOY_DRAWINGS.get(itemName)!);
  const unitScale = TOY_EDGE / Math.max(width, height);
  return getStandingPose(
    { x: left + (right - left) * progress, y, scale: TOY_SCALE },
    { width: width * unitScale, height: height * unitScale, mask: null },
  );
}

export function createSampleShelves(now: Date): Pick<Ledger, 'shelves' | 'placements'> {
  return {
    shelves: SAMPLE_SHELVES.map(({ name, preset }, index) => ({
      id: name,
      name,
      backgroundKind: 'preset',
      backgroundRef: preset,
      updatedAt: subDays(now, index).toISOString(),
    })),
    placements: SAMPLE_SHELVES.flatMap(({ name: shelfId, preset, rows }) =>
      rows.flatMap((row, rowIndex) =>
        row.map((itemId, index) => ({
          id: `${shelfId}-${itemId}`,
          shelfId,
          itemId,
          ...getSamplePose(itemId, PRESET_BOARDS[preset][rowIndex]!, (index + 0.5) / row.length),
          z: rows.flat().indexOf(itemId),
        })),
      ),
    ),
  };
}
