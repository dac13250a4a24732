import { sql } from 'drizzle-orm';
import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDraft } from '../../src/data/drafts';
import migrations from '../../src/data/migrations/bundle.json';
import { saveMissingKind } from '../../src/data/missing-kinds';
import { replacePlacements } from '../../src/data/placements';
import { saveRarity } from '../../src/data/rarities';
import { addAnotherPull, recordPulls } from '../../src/data/recording';
import { updateSeries } from '../../src/data/series';
import { updateSettings } from '../../src/data/settings';
import { createShelf, setShelfBackground } from '../../src/data/shelves';
import { stagePhoto } from '../../src/data/staging';
import { openStore, type Store } from '../../src/data/store';
import { markSpare } from '../../src/data/trades';
import { createPullRow } from '../../src/domain/pull-form';
import { createQuadrantImage, createTransparentImage } from './images';
import { createNodeServices } from './node-services';

// Writes test/fixtures/collection-v<schema version> through the app's own operations. No photo is
// released, so the fixture also holds the sweep candidates that a killed process leaves.

const OUTPUT_DIRECTORY = `test/fixtures/collection-v${migrations.length}`;

async function stageImage(store: Store, image) {
  const uri = await store.services.files.writeTemporaryFile('source', await image.toBuffer());
  return stagePhoto(store, { uri, width: 0, height: 0 });
}

/** Each photo has a different `width`, by which tests identify it. */
function stageJpeg(store: Store, width: number) {
  return stageImage(store, createQuadrantImage(width, 24).jpeg());
}

async function recordBakery(store: Store) {
  const batch = { seriesName: 'Mini Bakery', totalKinds: 4 };
  const melonPan = { name: 'Melon Pan', itemId: null, rarityId: 'rare' };
  const { series, pulls } = await recordPulls(store, {
    ...batch,
    date: '2026-12-31',
    amount: 300,
    note: 'Akihabara',
    drafts: [
      { ...melonPan, photo: await stageJpeg(store, 31) },
      { name: 'Toast', itemId: null, photo: await stageJpeg(store, 32) },
    ],
  });
  const drafts = [{ ...melonPan, photo: await stageJpeg(store, 33) }];
  await recordPulls(store, { ...batch, date: '2027-01-02', amount: 0, note: 'A gift', drafts });

  const melonPanId = pulls[0].item.id;
  await addAnotherPull(store, melonPanId);
  await addAnotherPull(store, melonPanId);
  await markSpare(store, melonPanId, 'kept');
  await markSpare(store, melonPanId, 'traded');
  await updateSeries(store, series.id, { ...series, coverItemId: melonPanId });
  await saveMissingKind(store, null, {
    seriesId: series.id,
    name: 'Croissant',
    isOnWishlist: true,
  });
  return melonPanId;
}

async function recordCutout(store: Store) {
  const photo = await stageImage(store, createTransparentImage(34).png());
  const { pulls } = await recordPulls(store, {
    seriesName: 'ねこガチャ',
    totalKinds: 1,
    date: '2027-01-05',
    amount: 500,
    note: '',
    drafts: [{ name: '', itemId: null, photo }],
    originalPhoto: await stageJpeg(store, 35),
  });
  return pulls[0].item.id;
}

async function createShelves(store: Store, backItemId: string, frontItemId: string) {
  const shelfId = await createShelf(store, 'Desk');
  await setShelfBackground(store, shelfId, await stageJpeg(store, 36));
  await replacePlacements(store, shelfId, [
    { id: 'back', itemId: backItemId, x: 0.25, y: 0.5, scale: 1, rotation: 0, z: 0 },
    { id: 'front', itemId: frontItemId, x: 0.75, y: 0.625, scale: 1.5, rotation: -0.5, z: 1 },
  ]);
  await setShelfBackground(store, await createShelf(store, 'Window'), 'night');
}

async function createFormDraft(store: Store) {
  await createDraft(store, {
    id: 'draft',
    photoPaths: { first: await (await stageJpeg(store, 37)).resolvePath() },
    values: {
      mode: 'single',
      originalPhotoKey: null,
      rows: [{ ...createPullRow('first'), name: 'Bagel' }],
      seriesName: 'Mini Bakery',
      totalKinds: '',
      amount: '300',
      date: '2027-01-08',
      note: 'Unsaved',
    },
  });
}

async function generateFixture() {
  const workingDirectory = mkdtempSync(join(tmpdir(), 'gacha-fixture-'));
  const store = await openStore(createNodeServices(workingDirectory));
  await updateSettings(store, { defaultPrice: 400, currencySymbol: '円', monthlyBudget: 5000 });
  await saveRarity(store, null, { label: 'Glow', color: '#22AA66' });
  await createShelves(store, await recordBakery(store), await recordCutout(store));
  await createFormDraft(store);
  const abandonedPhoto = await stageJpeg(store, 38);
  await abandonedPhoto.resolvePath();

  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY);
  await store.database.run((db) => db.run(sql`pragma wal_checkpoint(truncate)`));
  await store.database.close();
  for (const name of ['collection.db', 'storage']) {
    cpSync(join(workingDirectory, name), join(OUTPUT_DIRECTORY, name), { recursive: true });
  }
  rmSync(workingDirectory, { recursive: true });
}

void generateFixture();
