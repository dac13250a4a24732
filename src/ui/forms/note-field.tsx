import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from './text-field';

/** Edits the form's `note`. */
export function NoteField(): ReactElement {
  const { t } = useTranslation();
  return <TextField name="note" label={t('forms.note')} placeholder={t('forms.notePlaceholder')} />;
}
