import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PullFormValues, PullRow } from '../../domain/pull-form';
import { PhotoOptions } from '../../ui/forms/photo-options';
import { RowPhoto } from './row-photo';

interface RowOptionsProps {
  rows: PullRow[];
  /** `index` is the row's index in the form, not in `rows`. */
  onSelect(index: number): void;
}

/** Shows the photos of `rows` side by side. */
export function RowOptions({ rows, onSelect }: RowOptionsProps): ReactElement {
  const { t } = useTranslation();
  const photoKeys = useFormContext<PullFormValues>()
    .getValues('rows')
    .map((row) => row.photoKey);
  const options = rows.map(({ photoKey }) => ({
    id: photoKey,
    label: t('record.rowName', { number: photoKeys.indexOf(photoKey) + 1 }),
    image: <RowPhoto photoKey={photoKey} />,
  }));
  return (
    <PhotoOptions
      options={options}
      selectedId={null}
      onSelect={(photoKey) => onSelect(photoKeys.indexOf(photoKey))}
    />
  );
}
