import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DuplicateItem, WishlistKind } from '../../data/trades';
import type { TradeCard } from '../../domain/trade-card';
import { AppButton } from '../../ui/components/buttons';
import { EmptyState } from '../../ui/components/empty-state';
import { Screen } from '../../ui/components/screen';
import { SegmentedControl } from '../../ui/components/segmented-control';
import { useServices } from '../../ui/contexts';
import { useAction } from '../../ui/hooks/use-action';
import { spacing } from '../../ui/theme';
import { shareCardImage, shareCardText } from './card-export';
import { OfferPicker, WishlistPicker } from './card-pickers';
import { CardPreview } from './card-preview';
import { useTradeCard } from './use-trade-card';

type Step = 'offers' | 'wishlist' | 'preview';

const NEXT_STEPS = { offers: 'wishlist', wishlist: 'preview' } as const;

function ShareButtons({ card }: { card: TradeCard }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const action = useAction();
  return (
    <>
      <AppButton
        mode="contained"
        icon="image-outline"
        loading={action.isRunning}
        onPress={() => action.run(() => shareCardImage(services, card))}
      >
        {t('trades.shareImage')}
      </AppButton>
      <AppButton icon="text" onPress={() => action.run(() => shareCardText(services, card))}>
        {t('trades.shareText')}
      </AppButton>
    </>
  );
}

export function TradeCardScreen(): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>('offers');
  const [offeredItems, setOfferedItems] = useState<DuplicateItem[]>([]);
  const [wishlistKinds, setWishlistKinds] = useState<WishlistKind[]>([]);
  const card = useTradeCard(offeredItems, wishlistKinds);
  const segments: { value: Step; label: string }[] = [
    { value: 'offers', label: t('trades.steps.offers', { entryCount: offeredItems.length }) },
    { value: 'wishlist', label: t('trades.steps.wishlist', { entryCount: wishlistKinds.length }) },
    { value: 'preview', label: t('trades.steps.preview') },
  ];
  // Back returns to the previous step instead of discarding the selection.
  usePreventRemove(step !== 'offers', () => setStep(step === 'preview' ? 'wishlist' : 'offers'));

  return (
    <Screen
      title={t('trades.cardScreenTitle')}
      leading="back"
      footer={
        step === 'preview' ? (
          card && <ShareButtons card={card} />
        ) : (
          <AppButton mode="contained" onPress={() => setStep(NEXT_STEPS[step])}>
            {t(`trades.next.${step}`)}
          </AppButton>
        )
      }
    >
      <View style={styles.steps}>
        <SegmentedControl segments={segments} value={step} onChange={setStep} />
      </View>
      {step === 'offers' && <OfferPicker selectedRows={offeredItems} onChange={setOfferedItems} />}
      {step === 'wishlist' && (
        <WishlistPicker selectedRows={wishlistKinds} onChange={setWishlistKinds} />
      )}
      {step === 'preview' &&
        (card ? <CardPreview card={card} /> : <EmptyState message={t('trades.emptyCard')} />)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
