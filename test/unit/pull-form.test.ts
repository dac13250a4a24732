import { expect, test } from 'vitest';
import {
  createPullRow,
  joinGroups,
  listGroupLeaders,
  listNewKindRows,
} from '../../src/domain/pull-form';
import { selectSubjects } from '../../src/domain/subjects';

function createRows(...names: string[]) {
  return names.map((name, index) => ({ ...createPullRow(`key${index}`), name }));
}

test('an unnamed row inherits the name of the row that joins it', () => {
  const rows = createRows('', 'Toast');
  expect(listGroupLeaders(joinGroups(rows, rows[1], rows[0]))).toMatchObject([
    { photoKey: 'key0', name: 'Toast' },
  ]);
});

test('a group stays one toy after its leader is removed', () => {
  let rows = createRows('', '', '');
  rows = joinGroups(rows, rows[2], rows[1]);
  rows = joinGroups(rows, rows[1], rows[0]);
  rows[0].isIncluded = false;
  expect(listGroupLeaders(rows)).toEqual([rows[1]]);
});

test('equal names and owned names add no kind', () => {
  const rows = createRows('Bagel', 'bagel', 'Toast', '', '');
  expect(
    listNewKindRows(rows, [
      { id: 'i1', nameKey: 'toast' },
      { id: 'i2', nameKey: null },
    ]),
  ).toHaveLength(3);
});

test('the largest subjects are kept, in reading order', () => {
  const createSubject = (uri, x, y, size) => ({ uri, bounds: { x, y, width: size, height: size } });
  const subjects = [
    createSubject('bottom', 0.1, 0.6, 0.3),
    createSubject('smallest', 0, 0, 0.01),
    createSubject('top right', 0.6, 0.1, 0.2),
    createSubject('top left', 0.1, 0.15, 0.1),
  ];
  expect(selectSubjects(subjects, 3).map((subject) => subject.uri)).toEqual([
    'top left',
    'top right',
    'bottom',
  ]);
});
