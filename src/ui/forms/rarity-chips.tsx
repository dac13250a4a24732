import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listRarities } from '../../data/rarities';
import { useFormatter } from '../hooks/use-formatter';
import { useRead } from '../queries';
import { ChoiceChip } from './choice-chip';
import { ChipRow, Field } from './field';

interface RarityChipsProps {
  rarityId: string | null;
  /** Tapping the selected rarity passes null. */
  onChange(rarityId: string | null): void;
}

export function RarityChips({ rarityId, onChange }: RarityChipsProps): ReactElement {
  const { formatRarity } = useFormatter();
  const rarities = useRead(['rarities'], listRarities) ?? [];
  return (
    <>
      {rarities.map((rarity) => (
        <ChoiceChip
          key={rarity.id}
          label={formatRarity(rarity)}
          isSelected={rarity.id === rarityId}
          onPress={() => onChange(rarity.id === rarityId ? null : rarity.id)}
        />
      ))}
    </>
  );
}

/** The labelled row around `RarityChips`. */
export function RarityField({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('forms.rarity')}>
      <ChipRow>{children}</ChipRow>
    </Field>
  );
}
