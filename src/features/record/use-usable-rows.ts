import { useSyncExternalStore } from 'react';
import { useWatch } from 'react-hook-form';
import type { PullFormValues, PullRow } from '../../domain/pull-form';
import { useFormPhotos } from './form-photos';

/** Returns the rows that Save would record: those included whose photo is not unusable. */
export function useUsableRows(): PullRow[] {
  const photos = useFormPhotos();
  const rows = useWatch<PullFormValues, 'rows'>({ name: 'rows' });
  const listUsableRows = (): PullRow[] =>
    rows.filter((row) => row.isIncluded && !photos.getPhoto(row.photoKey).sourceError);
  // Renders again when a photo turns out to be unusable.
  useSyncExternalStore(photos.subscribe, () => listUsableRows().length);
  return listUsableRows();
}
