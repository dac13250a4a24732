import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { findOwnedItem, type PullFormValues } from '../../domain/pull-form';
import { ChoiceChip } from '../../ui/forms/choice-chip';
import { ChipRow } from '../../ui/forms/field';
import { RarityChips } from '../../ui/forms/rarity-chips';
import { useSelectedSeries } from '../../ui/forms/series-field';

/** Shows the rarity of the owned item that the row matches until the user selects one. */
export function RowRarityChips({ index }: { index: number }): ReactElement {
  const { control, setValue } = useFormContext<PullFormValues>();
  const [itemId, name, rarityId] = useWatch({
    control,
    name: [`rows.${index}.itemId`, `rows.${index}.name`, `rows.${index}.rarityId`],
  });
  const ownedItem = findOwnedItem(useSelectedSeries()?.items ?? [], { itemId, name });
  return (
    <RarityChips
      rarityId={rarityId === undefined ? (ownedItem?.rarityId ?? null) : rarityId}
      onChange={(selectedId) => setValue(`rows.${index}.rarityId`, selectedId)}
    />
  );
}

/** Offers the names that the user gave to the series' missing kinds. */
export function MissingKindChips({ index }: { index: number }): ReactElement | null {
  const { control, setValue } = useFormContext<PullFormValues>();
  const name = useWatch({ control, name: `rows.${index}.name` });
  const missingKinds = useSelectedSeries()?.missingKinds ?? [];
  if (missingKinds.length === 0) return null;
  return (
    <ChipRow>
      {missingKinds.map((kind) => (
        <ChoiceChip
          key={kind.id}
          label={kind.name}
          icon={kind.isOnWishlist ? 'heart-outline' : undefined}
          isSelected={kind.name === name}
          onPress={() => {
            setValue(`rows.${index}.itemId`, null);
            setValue(`rows.${index}.name`, kind.name, { shouldValidate: true });
          }}
        />
      ))}
    </ChipRow>
  );
}
