import fc from 'fast-check';
import { createDraft, deleteDraft, findDraft, updateDraft } from '../../../../src/data/drafts';
import { recordPulls } from '../../../../src/data/recording';
import { restoreStagedPhoto } from '../../../../src/data/staging';
import { createPullRow } from '../../../../src/domain/pull-form';
import { runForm } from '../../label-images';
import { anyNote, anyPhoto, combineInputs, pickRow, RowReference, TODAY } from '../arbitraries';
import { removeRecord } from '../mutations';
import { addBatch, BATCH_INPUTS } from './recording';

const EMPTY_FORM = {
  mode: 'bulk',
  originalPhotoKey: null,
  seriesName: '',
  totalKinds: '',
  amount: '',
  date: TODAY,
};

/** The app offers the oldest draft. */
const offeredDraft = fc.constant(new RowReference('drafts', 0));

// A photo's label is also its photo key.
export const draftOperations = {
  createDraft: {
    weight: 6,
    input: combineInputs({
      photos: fc.array(anyPhoto, { minLength: 1, maxLength: 2 }),
      note: anyNote,
    }),
    runOnStore: (store, { photos, note }) =>
      runForm(store, async (stageLabel) => {
        const photoPaths = {};
        for (const photo of photos)
          photoPaths[photo] = await (await stageLabel(photo)).resolvePath();
        const values = { ...EMPTY_FORM, note, rows: photos.map((photo) => createPullRow(photo)) };
        await createDraft(store, { id: `draft of ${photos[0]}`, values, photoPaths });
      }),
    runOnModel(model, { photos, note }) {
      model.drafts.push({ photos, note });
    },
  },

  /** Changes the note, removes the first row and appends one. */
  updateDraft: {
    weight: 4,
    input: combineInputs({ draft: offeredDraft, photo: anyPhoto, note: anyNote }),
    runOnStore: (store, { photo, note }) =>
      runForm(store, async (stageLabel) => {
        const { id, values, photoPaths } = await store.read(findDraft);
        const [removedRow, ...rows] = [...values.rows, createPullRow(photo)];
        delete photoPaths[removedRow.photoKey];
        photoPaths[photo] = await (await stageLabel(photo)).resolvePath();
        await updateDraft(store, { id, values: { ...values, note, rows }, photoPaths });
      }),
    runOnModel(_model, { draft, photo, note }) {
      Object.assign(draft, { note, photos: [...draft.photos.slice(1), photo] });
    },
  },

  recordDraft: {
    weight: 4,
    input: combineInputs({ draft: offeredDraft, ...BATCH_INPUTS }),
    async runOnStore(store, { draft: formDraftId, ...batch }) {
      const { values, photoPaths } = await store.read(findDraft);
      const drafts = values.rows.map((row) => ({
        ...row,
        photo: restoreStagedPhoto(store, photoPaths[row.photoKey]),
      }));
      for (const { photo } of drafts) await photo.sourceError;
      await recordPulls(store, { ...batch, drafts, formDraftId });
    },
    runOnModel(model, { draft, ...batch }) {
      addBatch(model, { ...batch, rows: draft.photos.map((photo) => ({ name: '', photo })) });
      removeRecord(model.drafts, draft);
    },
  },

  deleteDraft: {
    weight: 2,
    input: combineInputs({ draft: pickRow('drafts') }),
    runOnStore: (store, { draft }) => deleteDraft(store, draft),
    runOnModel: (model, { draft }) => removeRecord(model.drafts, draft),
  },
};
