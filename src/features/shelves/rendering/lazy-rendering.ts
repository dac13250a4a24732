import type { PlacedItem } from '../../../data/placements';
import type { ToyShape } from '../../../domain/toy-shape';
import type { Services } from '../../../services';
import type * as shelfImage from './shelf-image';

// The screens are evaluated at start-up, before Skia has loaded, so they import it through these.

export async function importShelfImage(services: Services): Promise<typeof shelfImage> {
  await services.loadSkia();
  return import('./shelf-image');
}

export async function loadShapesByItemId(
  services: Services,
  toys: Pick<PlacedItem, 'itemId' | 'photoPath'>[],
): Promise<Map<string, ToyShape>> {
  await services.loadSkia();
  const { loadShape } = await import('./sprites');
  const shapes = new Map<string, ToyShape>();
  for (const { itemId, photoPath } of toys)
    shapes.set(itemId, await loadShape(services, photoPath));
  return shapes;
}
