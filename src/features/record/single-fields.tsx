import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PullFormValues } from '../../domain/pull-form';
import { SourcePreview } from '../../ui/components/source-preview';
import { ItemTargetField } from '../../ui/forms/item-target-field';
import { PhotoField } from '../../ui/forms/photo-field';
import { RarityField } from '../../ui/forms/rarity-chips';
import { layout } from '../../ui/theme';
import { useFormPhoto, useFormPhotos } from './form-photos';
import { MissingKindChips, RowRarityChips } from './row-chips';
import { TraceButton } from './trace-button';
import { useSameToyQuestion } from './use-same-toy-question';

export function SinglePhotoField(): ReactElement {
  const photos = useFormPhotos();
  const { control, setValue } = useFormContext<PullFormValues>();
  const [photoKey, originalPhotoKey] = useWatch({
    control,
    name: ['rows.0.photoKey', 'originalPhotoKey'],
  });
  const { staged, sourceError } = useFormPhoto(photoKey);
  return (
    <PhotoField
      preview={<SourcePreview source={staged.source} style={layout.fill} />}
      sourceError={sourceError}
      onReplace={(source) => {
        setValue('rows.0.photoKey', photos.addPhoto(source));
        setValue('originalPhotoKey', null);
      }}
    >
      <TraceButton photoKey={originalPhotoKey ?? photoKey} />
    </PhotoField>
  );
}

export function SingleItemFields(): ReactElement {
  const { t } = useTranslation();
  const question = useSameToyQuestion();
  return (
    <>
      <ItemTargetField
        namePrefix="rows.0."
        optionsLabel={
          question ? t('record.sameToyQuestionSingle', question.counts) : t('record.ownedItems')
        }
      />
      <MissingKindChips index={0} />
      <RarityField>
        <RowRarityChips index={0} />
      </RarityField>
    </>
  );
}
