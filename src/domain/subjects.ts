import type { Rect, Subject } from '../services';

function getArea({ width, height }: Rect): number {
  return width * height;
}

/** Keeps the `maxCount` largest subjects, ordered in lines from the top left as a reader numbers them. */
export function selectSubjects(subjects: Subject[], maxCount: number): Subject[] {
  let remaining = [...subjects]
    .sort((a, b) => getArea(b.bounds) - getArea(a.bounds))
    .slice(0, maxCount);
  const ordered: Subject[] = [];
  while (remaining.length > 0) {
    // A line holds every subject that starts above the highest centre.
    const lineCenter = Math.min(...remaining.map(({ bounds }) => bounds.y + bounds.height / 2));
    const line = remaining.filter(({ bounds }) => bounds.y <= lineCenter);
    ordered.push(...line.sort((a, b) => a.bounds.x - b.bounds.x));
    remaining = remaining.filter(({ bounds }) => bounds.y > lineCenter);
  }
  return ordered;
}
