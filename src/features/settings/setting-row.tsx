import { zodResolver } from '@hookform/resolvers/zod';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import type { z } from 'zod';
import { type Settings, updateSettings } from '../../data/settings';
import { ListRow } from '../../ui/components/list-row';
import { useStore } from '../../ui/contexts';
import { FormDialog } from '../../ui/forms/form-dialog';
import { layout } from '../../ui/theme';

type SettingsInput = Partial<Record<keyof Settings, string>>;

interface SettingRowProps extends PropsWithChildren {
  label: string;
  displayValue: string;
  schema: z.ZodType<Partial<Settings>, SettingsInput>;
  defaultValues: SettingsInput;
}

function SettingDialog({
  label,
  schema,
  defaultValues,
  onClose,
  children,
}: SettingRowProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  return (
    <FormDialog
      title={label}
      confirmLabel={t('common.save')}
      form={form}
      onSubmit={(changes) => updateSettings(store, changes)}
      onClose={onClose}
    >
      {children}
    </FormDialog>
  );
}

/** A setting's current value. Tapping it opens a dialog whose fields are `children`. */
export function SettingRow(props: SettingRowProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow onPress={() => setIsEditing(true)}>
        <Text variant="bodyLarge" style={layout.fill}>
          {props.label}
        </Text>
        <Text variant="titleMedium">{props.displayValue}</Text>
      </ListRow>
      {isEditing && <SettingDialog {...props} onClose={() => setIsEditing(false)} />}
    </>
  );
}
