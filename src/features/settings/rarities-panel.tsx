import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  countItemsWithRarity,
  deleteRarity,
  listRarities,
  moveRarityUp,
  type Rarity,
} from '../../data/rarities';
import { RarityBadge } from '../../ui/components/badges';
import { AppButton, AppIconButton } from '../../ui/components/buttons';
import { Panel } from '../../ui/components/panel';
import { useStore } from '../../ui/contexts';
import { useFeedback } from '../../ui/feedback/feedback-provider';
import { useAction } from '../../ui/hooks/use-action';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { useRead } from '../../ui/queries';
import { layout } from '../../ui/theme';
import { RarityDialog } from './rarity-dialog';

function RarityRow({
  rarity,
  isFirst,
  onEdit,
}: {
  rarity: Rarity;
  isFirst: boolean;
  onEdit(): void;
}): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const action = useAction();
  const { requestConfirmation } = useFeedback();
  const label = useFormatter().formatRarity(rarity);

  async function confirmAndDelete(): Promise<void> {
    const count = await store.read((db) => countItemsWithRarity(db, rarity.id));
    const isConfirmed = await requestConfirmation({
      title: t('common.deleteTitle', { name: label }),
      message: t('settings.deleteRarityMessage', { items: t('common.itemCount', { count }) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteRarity(store, rarity.id);
  }

  return (
    <View style={[layout.row, { gap: 0 }]}>
      <View style={[layout.fill, layout.row]}>
        <RarityBadge rarity={rarity} />
      </View>
      {!isFirst && (
        <AppIconButton
          icon="arrow-up"
          label={t('settings.moveRarityUp', { label })}
          onPress={() => action.run(() => moveRarityUp(store, rarity.id))}
        />
      )}
      <AppIconButton
        icon="pencil-outline"
        label={t('settings.editRarity', { label })}
        onPress={onEdit}
      />
      <AppIconButton
        icon="trash-can-outline"
        label={t('settings.deleteRarity', { label })}
        onPress={() => action.run(confirmAndDelete)}
      />
    </View>
  );
}

export function RaritiesPanel(): ReactElement {
  const { t } = useTranslation();
  const rarities = useRead(['rarities'], listRarities) ?? [];
  const [dialog, setDialog] = useState<{ rarity: Rarity | null } | null>(null);
  return (
    <Panel title={t('settings.rarities')}>
      {rarities.map((rarity, index) => (
        <RarityRow
          key={rarity.id}
          rarity={rarity}
          isFirst={index === 0}
          onEdit={() => setDialog({ rarity })}
        />
      ))}
      <AppButton mode="contained-tonal" icon="plus" onPress={() => setDialog({ rarity: null })}>
        {t('settings.addRarity')}
      </AppButton>
      {dialog && <RarityDialog rarity={dialog.rarity} onClose={() => setDialog(null)} />}
    </Panel>
  );
}
