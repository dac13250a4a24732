import { createTouchDispatcher } from '../../scripts/touch';
import { expect, test } from '../support/app';
import {
  createShelfLedger,
  getCanvas,
  getPlacement,
  loadShelf,
  matchApproximately,
  measureCenter,
  measurePlacement,
  MELON_PAN_POSE,
  openShelf,
} from '../support/shelf';
import { SMALL_VIEWPORT } from '../support/viewport';

test.use({ viewport: SMALL_VIEWPORT });

const offsetPoint = (point, x, y) => ({ x: point.x + x, y: point.y + y });

/** Waits until Melon Pan's row has the values in `expected`. */
function expectStoredPose(app, expected) {
  const readPose = async () => {
    const [[x, y, scale, rotation]] = await app.queryRows(
      "select x, y, scale, rotation from placements where id = 'melon-pan'",
    );
    return { x, y, scale, rotation };
  };
  return expect.poll(readPose).toEqual(matchApproximately(expected));
}

async function dragMouse(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y);
  await page.mouse.up();
}

test('acceptance 7: a dragged item keeps its position after leaving at once', async ({
  app,
  page,
}) => {
  await loadShelf(app);
  const center = await measureCenter(getPlacement(app, 'Melon Pan'));
  await dragMouse(page, offsetPoint(center, 15, 10), offsetPoint(center, 115, -50));
  await app.pressButtons('Back');
  await openShelf(app);
  expect(await measureCenter(getPlacement(app, 'Melon Pan'))).toEqual(
    matchApproximately(offsetPoint(center, 100, -60), 1),
  );
});

test('acceptance 8: an edited item stays at the same position', async ({ app }) => {
  await app.loadLedger(createShelfLedger());
  await app.pressButtons(/Mini Bakery/, /Toast/, 'Edit item');
  await app.fillFields({ 'Item name': 'Rusk' });
  await app.saveForm();
  await app.pressButtons(/Jun 15, 2026/);
  await app.fillFields({ Amount: '500' });
  await app.saveForm();
  await app.pressButtons('Back', 'Back');
  await openShelf(app);
  expect(await measurePlacement(app, 'Rusk')).toEqual(matchApproximately({ x: 0.7, y: 0.7 }));
});

test('a small toy moves, scales and rotates at once, with the second finger outside it', async ({
  app,
  page,
}) => {
  await loadShelf(app, { scale: 0.4 });
  const dispatchTouch = await createTouchDispatcher(page);
  const canvas = await getCanvas(app).boundingBox();
  const start = await measureCenter(getPlacement(app, 'Melon Pan'));
  const end = offsetPoint(start, canvas.width / 5, 0);
  await dispatchTouch('touchStart', start, offsetPoint(start, 80, 0));
  await dispatchTouch('touchMove', end, offsetPoint(end, 0, 160));
  await dispatchTouch('touchEnd');
  await expectStoredPose(app, { x: 0.5, y: 0.4, scale: 0.8, rotation: Math.PI / 2 });
});

test('a cancelled gesture is saved', async ({ app, page }) => {
  await loadShelf(app);
  const dispatchTouch = await createTouchDispatcher(page);
  const canvasCenter = await measureCenter(getCanvas(app));
  await dispatchTouch('touchStart', await measureCenter(getPlacement(app, 'Melon Pan')));
  await dispatchTouch('touchMove', canvasCenter);
  await dispatchTouch('touchCancel');
  await expectStoredPose(app, { x: 0.5, y: 0.5 });
});

test('a gesture in progress is saved when the screen closes', async ({ app, page }) => {
  await loadShelf(app);
  await getPlacement(app, 'Melon Pan').hover();
  await page.mouse.down();
  const canvasCenter = await measureCenter(getCanvas(app));
  await page.mouse.move(canvasCenter.x, canvasCenter.y);
  await app.getButton('Back').press('Enter');
  await expectStoredPose(app, { x: 0.5, y: 0.5 });
});

test('the handle scales and rotates the selected toy about its centre', async ({ app, page }) => {
  await loadShelf(app);
  await getPlacement(app, 'Melon Pan').click();
  await expect(page.getByTestId('selection-handle')).toHaveCSS('opacity', '1');
  const center = await measureCenter(getPlacement(app, 'Melon Pan'));
  const handle = await measureCenter(page.getByTestId('selection-handle'));
  const offset = offsetPoint(handle, -center.x, -center.y);
  await dragMouse(page, handle, offsetPoint(center, -2 * offset.y, 2 * offset.x));
  await expectStoredPose(app, { ...MELON_PAN_POSE, scale: 2, rotation: Math.PI / 2 });
});

test("a long press opens a menu of the toy's actions", async ({ app, page }) => {
  await loadShelf(app);
  const dispatchTouch = await createTouchDispatcher(page);
  for (const [menuItem, expectedIds] of [
    ['Bring to front', ['toast', 'melon-pan']],
    ['Remove', ['toast']],
  ]) {
    await dispatchTouch('touchStart', await measureCenter(getPlacement(app, 'Melon Pan')));
    await expect(page.getByRole('menuitem')).toHaveCount(2);
    await dispatchTouch('touchEnd');
    await page.getByRole('menuitem', { name: menuItem }).click();
    await expect
      .poll(async () => (await app.queryRows('select id from placements order by z')).flat())
      .toEqual(expectedIds);
  }
});

test('a failed write is reported and shows the stored position', async ({ app, page }) => {
  await loadShelf(app);
  await app.queryRows(
    "create trigger fail_write before update on placements begin select raise(abort, 'full'); end",
  );
  const center = await measureCenter(getPlacement(app, 'Melon Pan'));
  await dragMouse(page, center, offsetPoint(center, 100, 0));
  await expect(app.getText(/Couldn't save that change/)).toBeVisible();
  await expect.poll(() => measureCenter(getPlacement(app, 'Melon Pan'))).toEqual(center);
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('Tidy up is one step for Undo and Redo', async ({ app }) => {
  await loadShelf(app);
  const readRows = () => app.queryRows('select * from placements order by id');
  const initialRows = await readRows();
  await app.pressButtons('Tidy up');
  await expect.poll(readRows).not.toEqual(initialRows);
  const arrangedRows = await readRows();
  await app.pressButtons('Undo');
  await expect.poll(readRows).toEqual(initialRows);
  await app.pressButtons('Redo');
  await expect.poll(readRows).toEqual(arrangedRows);
});
