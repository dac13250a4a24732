import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { z } from 'zod';
import { type Rarity, saveRarity } from '../../data/rarities';
import { MAX_RARITY_LABEL_LENGTH } from '../../domain/limits';
import { parseRequiredText } from '../../domain/names';
import { useStore } from '../../ui/contexts';
import { Field } from '../../ui/forms/field';
import { FormDialog } from '../../ui/forms/form-dialog';
import { useFieldSchemas } from '../../ui/forms/schemas';
import { TextField } from '../../ui/forms/text-field';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { layout, MIN_TOUCH_TARGET, radius } from '../../ui/theme';

/** Each colour has a contrast ratio of at least 4.5 with a badge's white text. */
const SWATCHES = [
  { name: 'grey', color: '#6B7280' },
  { name: 'blue', color: '#2563C9' },
  { name: 'purple', color: '#9333B8' },
  { name: 'pink', color: '#C42B7C' },
  { name: 'red', color: '#C23D29' },
  { name: 'gold', color: '#946800' },
  { name: 'green', color: '#2F7D32' },
  { name: 'teal', color: '#0B7A80' },
] as const;

function ColorField(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController<{ color: string }>({ name: 'color' }).field;
  return (
    <Field label={t('settings.rarityColor')}>
      <View style={layout.wrappingRow}>
        {SWATCHES.map(({ name, color }) => (
          <TouchableRipple
            key={name}
            role="radio"
            aria-checked={color === value}
            aria-label={t(`settings.colors.${name}`)}
            borderless
            style={styles.swatch}
            onPress={() => onChange(color)}
          >
            <View style={[layout.fill, layout.center, { backgroundColor: color }]}>
              {color === value && <Icon source="check" size={24} color="#FFFFFF" />}
            </View>
          </TouchableRipple>
        ))}
      </View>
    </Field>
  );
}

/** Adds a rarity when `rarity` is null. */
export function RarityDialog({
  rarity,
  onClose,
}: {
  rarity: Rarity | null;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const { formatRarity } = useFormatter();
  const label = rarity ? formatRarity(rarity) : '';
  const labelSchema = useFieldSchemas().createSchema((input) =>
    parseRequiredText(input, MAX_RARITY_LABEL_LENGTH),
  );
  const form = useForm({
    resolver: zodResolver(z.object({ label: labelSchema, color: z.string() })),
    defaultValues: { label, color: rarity?.color ?? SWATCHES[3].color },
  });

  function submitRarity(values: Pick<Rarity, 'label' | 'color'>): Promise<void> {
    // Storing an unchanged translation would stop a seeded label from following the language.
    const storedLabel = rarity && values.label === label ? rarity.label : values.label;
    return saveRarity(store, rarity?.id ?? null, { ...values, label: storedLabel });
  }

  return (
    <FormDialog
      title={rarity ? t('settings.editRarity', { label }) : t('settings.addRarity')}
      confirmLabel={t('common.save')}
      form={form}
      onSubmit={submitRarity}
      onClose={onClose}
    >
      <TextField name="label" label={t('settings.rarityLabel')} />
      <ColorField />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  swatch: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, borderRadius: radius.full },
});
