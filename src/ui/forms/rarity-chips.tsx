import type { ReactElement } from 'react';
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

export function RarityChips({ rarityId, onChange }: RarityChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRarity } = useFormatter();
  const rarities = useRead(['rarities'], listRarities);
  if (!rarities?.length) return null;
  return (
    <Field label={t('forms.rarity')}>
      <ChipRow>
        {rarities.map((rarity) => (
          <ChoiceChip
            key={rarity.id}
            label={formatRarity(rarity)}
            isSelected={rarity.id === rarityId}
            onPress={() => onChange(rarity.id === rarityId ? null : rarity.id)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
