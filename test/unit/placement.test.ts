import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bringToFront, getCenter, rotatePoint, transformPose } from '../../src/domain/placement';
import { arrangeOnBoards, findFreeSlots, getStandingPose } from '../../src/domain/shelf-layout';
import { PRESET_BOARDS } from '../../src/domain/shelf-presets';
import { DEFAULT_SHAPE, findToyAt, MASK_RESOLUTION } from '../../src/domain/toy-shape';

const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
const assertProperty = (property, numRuns = 200) => fc.assert(property, { seed: 1, numRuns });
// fc.double favours values near 0, which would put nearly every toy in one corner.
const fractionArbitrary = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);

const poseArbitrary = fc.record({
  x: fractionArbitrary,
  y: fractionArbitrary,
  scale: createNumberArbitrary(0.2, 3),
  rotation: fractionArbitrary.map((fraction) => (fraction - 0.5) * 6),
});
const sampleArbitrary = fc.record({
  focalPoint: fc.record({
    x: fc.integer({ min: -400, max: 2000 }),
    y: fc.integer({ min: -400, max: 2400 }),
  }),
  radius: fc.nat(2000),
  angle: fractionArbitrary.map((fraction) => (fraction - 0.5) * 6),
});
const boardsArbitrary = fc.constantFrom(...Object.values(PRESET_BOARDS));

const CENTERED_POSE = { x: 0.5, y: 0.5, scale: 1, rotation: 0 };
const HALF_MASK_LENGTH = MASK_RESOLUTION ** 2 / 2;
const TOP_HALF_SHAPE = {
  ...DEFAULT_SHAPE,
  mask: '1'.repeat(HALF_MASK_LENGTH) + '0'.repeat(HALF_MASK_LENGTH),
};

function toToyCoordinates(pose, point) {
  const center = getCenter(pose);
  const { x, y } = rotatePoint({ x: point.x - center.x, y: point.y - center.y }, -pose.rotation);
  return { x: x / pose.scale, y: y / pose.scale };
}

function getMinCenterDistance(poses) {
  const centers = poses.map(getCenter);
  const distances = centers.flatMap((a, index) =>
    centers.slice(index + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
  );
  return Math.min(...distances);
}

function addPoses(boards, poses, toyCount) {
  const slots = findFreeSlots(boards, poses, toyCount);
  return [...poses, ...slots.map((slot) => getStandingPose(slot, DEFAULT_SHAPE))];
}

test('any gesture leaves the pose within its limits', () => {
  assertProperty(
    fc.property(poseArbitrary, sampleArbitrary, sampleArbitrary, (pose, start, end) => {
      const { x, y, scale, rotation } = transformPose(pose, start, end);
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(Math.max(x, y)).toBeLessThanOrEqual(1);
      expect(scale).toBeGreaterThanOrEqual(0.2);
      expect(scale).toBeLessThanOrEqual(3);
      expect(Math.abs(rotation)).toBeLessThanOrEqual(Math.PI);
    }),
  );
});

test('the same point of the toy stays under the focal point, at the scale limits too', () => {
  assertProperty(
    fc.property(poseArbitrary, sampleArbitrary, sampleArbitrary, (pose, start, end) => {
      const result = transformPose(pose, start, end);
      fc.pre([result.x, result.y].every((value) => value > 0 && value < 1));
      const expected = toToyCoordinates(pose, start.focalPoint);
      const actual = toToyCoordinates(result, end.focalPoint);
      expect(actual).toEqual({ x: expect.closeTo(expected.x), y: expect.closeTo(expected.y) });
    }),
  );
});

test('a pinch scales by the ratio of the radii and rotates by the change of angle', () => {
  const focalPoint = getCenter(CENTERED_POSE);
  const start = { focalPoint, radius: 100, angle: 0.25 };
  const end = { focalPoint, radius: 150, angle: 1 };
  expect(transformPose(CENTERED_POSE, start, end)).toMatchObject({ scale: 1.5, rotation: 0.75 });
});

test('Bring to front puts the placement after all others', () => {
  const rows = ['a', 'b', 'c'].map((id, z) => ({ id, z }));
  expect(bringToFront(rows, 'a').map((row) => [row.id, row.z])).toEqual([
    ['b', 1],
    ['c', 2],
    ['a', 3],
  ]);
});

test('a touch passes through the transparent part of the toy in front', () => {
  const backToy = { ...CENTERED_POSE, shape: DEFAULT_SHAPE };
  const frontToy = { ...CENTERED_POSE, shape: TOP_HALF_SHAPE };
  expect(findToyAt([backToy, frontToy], { x: 800, y: 900 }, 0)).toBe(frontToy);
  expect(findToyAt([backToy, frontToy], { x: 800, y: 1100 }, 0)).toBe(backToy);
});

test('a small toy has a touch target of the minimum size', () => {
  const toy = { ...CENTERED_POSE, scale: 0.2, shape: DEFAULT_SHAPE };
  expect(findToyAt([toy], { x: 890, y: 1000 }, 200)).toBe(toy);
  expect(findToyAt([toy], { x: 910, y: 1000 }, 200)).toBeNull();
});

test('a cut-out stands on its lowest opaque row, not on its transparent margin', () => {
  expect(getStandingPose({ x: 0.5, y: 0.6, scale: 1 }, TOP_HALF_SHAPE).y).toBeCloseTo(0.6);
});

test('Tidy up stands a dozen toys or fewer upright on the boards', () => {
  assertProperty(
    fc.property(boardsArbitrary, fc.array(poseArbitrary, { maxLength: 12 }), (boards, poses) => {
      for (const toy of arrangeOnBoards(boards, poses, () => DEFAULT_SHAPE)) {
        const baseY = toy.y + toy.scale * 0.1;
        const supportingBoard = boards.find(
          ({ left, right, y }) => Math.abs(y - baseY) < 1e-6 && toy.x > left && toy.x < right,
        );
        expect(supportingBoard).toBeDefined();
        expect(toy.rotation).toBe(0);
      }
    }),
  );
});

test('Tidy up leaves no two toys overlapping, on a full shelf too', () => {
  const posesArbitrary = fc.array(poseArbitrary, { minLength: 2, maxLength: 200, size: 'max' });
  const property = fc.property(boardsArbitrary, posesArbitrary, (boards, poses) => {
    const toys = arrangeOnBoards(boards, poses, () => DEFAULT_SHAPE);
    expect(getMinCenterDistance(toys)).toBeGreaterThan(399 * toys[0].scale);
  });
  assertProperty(property, 40);
});

test('a second Tidy up changes nothing', () => {
  assertProperty(
    fc.property(boardsArbitrary, fc.array(poseArbitrary), (boards, poses) => {
      const toys = arrangeOnBoards(boards, poses, () => DEFAULT_SHAPE);
      expect(arrangeOnBoards(boards, toys, () => DEFAULT_SHAPE)).toEqual(toys);
    }),
  );
});

test('toys added in any batches never form a pile', () => {
  const batchesArbitrary = fc.array(fc.integer({ min: 1, max: 20 }), { maxLength: 10 });
  const property = fc.property(boardsArbitrary, batchesArbitrary, (boards, batchSizes) => {
    const poses = batchSizes.reduce((added, toyCount) => addPoses(boards, added, toyCount), []);
    expect(getMinCenterDistance(poses)).toBeGreaterThan(39);
  });
  assertProperty(property, 40);
});

test('any shelf can be filled to its limit', () => {
  const posesArbitrary = fc.array(poseArbitrary, { maxLength: 199, size: 'max' });
  const property = fc.property(boardsArbitrary, posesArbitrary, (boards, poses) => {
    expect(addPoses(boards, poses, 200 - poses.length)).toHaveLength(200);
  });
  assertProperty(property, 40);
});
