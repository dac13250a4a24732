import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { deleteMissingKind, type MissingKind, saveMissingKind } from '../../data/missing-kinds';
import { AppButton } from '../../ui/components/buttons';
import { useStore } from '../../ui/contexts';
import { CheckRow } from '../../ui/forms/check-row';
import { FormDialog } from '../../ui/forms/form-dialog';
import { useFieldSchemas } from '../../ui/forms/schemas';
import { TextField } from '../../ui/forms/text-field';
import { useAction } from '../../ui/hooks/use-action';

interface MissingKindDialogProps {
  seriesId: string;
  kind: MissingKind | null;
  onClose(): void;
}

export function MissingKindDialog({
  seriesId,
  kind,
  onClose,
}: MissingKindDialogProps): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const action = useAction();
  const form = useForm({
    resolver: zodResolver(
      z.object({ name: useFieldSchemas().requiredName, isOnWishlist: z.boolean() }),
    ),
    defaultValues: { name: kind?.name ?? '', isOnWishlist: kind?.isOnWishlist ?? true },
  });
  const { value: isOnWishlist, onChange: setIsOnWishlist } = useController({
    control: form.control,
    name: 'isOnWishlist',
  }).field;

  return (
    <FormDialog
      title={t('series.missingKindTitle')}
      confirmLabel={t('common.save')}
      form={form}
      onSubmit={(values) => saveMissingKind(store, kind?.id ?? null, { seriesId, ...values })}
      onClose={onClose}
    >
      <TextField autoFocus={kind === null} name="name" label={t('forms.itemName')} />
      <CheckRow label={t('series.wishlist')} isChecked={isOnWishlist} onChange={setIsOnWishlist} />
      {kind && (
        <AppButton
          isDestructive
          onPress={() => action.run(() => deleteMissingKind(store, kind.id).finally(onClose))}
        >
          {t('series.removeName')}
        </AppButton>
      )}
    </FormDialog>
  );
}
