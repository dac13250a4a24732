import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { parseShelfName } from '../../data/shelves';
import { FormDialog } from '../../ui/forms/form-dialog';
import { useFieldSchemas } from '../../ui/forms/schemas';
import { TextField } from '../../ui/forms/text-field';

interface ShelfNameDialogProps {
  title: string;
  confirmLabel: string;
  initialName?: string;
  onSubmit(name: string): Promise<void>;
  onClose(): void;
}

export function ShelfNameDialog({
  initialName = '',
  onSubmit,
  ...dialogProps
}: ShelfNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const nameSchema = useFieldSchemas().createSchema(parseShelfName);
  const form = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: initialName },
  });
  return (
    <FormDialog {...dialogProps} form={form} onSubmit={({ name }) => onSubmit(name)}>
      <TextField name="name" label={t('shelves.name')} autoFocus />
    </FormDialog>
  );
}
