import { type PullDraft, recordPulls, type RecordResult } from '../../data/recording';
import type { Store } from '../../data/store';
import { AppError } from '../../domain/errors';
import { findGroupLeader } from '../../domain/pull-form';
import type { FormPhotos } from './form-photos';
import type { ParsedPullForm } from './use-pull-form';

export interface SaveResult extends RecordResult {
  /** The 1-based numbers of the rows that were skipped because their photos are unusable. */
  skippedRowNumbers: number[];
}

export async function savePullForm(
  store: Store,
  photos: FormPhotos,
  formDraftId: string,
  { rows, originalPhotoKey, ...values }: ParsedPullForm,
): Promise<SaveResult> {
  const drafts: PullDraft[] = [];
  const skippedRows: { rowNumber: number; error: AppError }[] = [];
  for (const [index, row] of rows.entries()) {
    if (!row.isIncluded) continue;
    const photo = photos.getPhoto(row.photoKey).staged;
    const error = await photo.sourceError;
    const { groupKey, itemId, name, rarityId } = findGroupLeader(rows, row);
    if (error) skippedRows.push({ rowNumber: index + 1, error });
    else drafts.push({ photo, groupKey, itemId, name, rarityId });
  }
  if (drafts.length === 0) throw skippedRows[0]?.error ?? new AppError('nothingToSave');

  const original = originalPhotoKey === null ? null : photos.getPhoto(originalPhotoKey);
  const originalPhoto = original?.sourceError ? undefined : original?.staged;
  const result = await recordPulls(store, { ...values, drafts, originalPhoto, formDraftId });
  return { ...result, skippedRowNumbers: skippedRows.map((row) => row.rowNumber) };
}
