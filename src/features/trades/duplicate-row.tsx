import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { type DuplicateItem, markSpare, type SpareMark, unmarkSpare } from '../../data/trades';
import { formatInteger } from '../../domain/money';
import { AppButton, AppIconButton } from '../../ui/components/buttons';
import { useStore } from '../../ui/contexts';
import { useFeedback } from '../../ui/feedback/feedback-provider';
import { layout, radius, spacing, useAppTheme } from '../../ui/theme';
import { SpareSummary } from './spare-summary';
import { ToggleRow } from './toggle-row';

function MarkStepper({ item, mark }: { item: DuplicateItem; mark: SpareMark }): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const { showError } = useFeedback();
  const markedCount = item[`${mark}Count`];
  return (
    <View style={layout.row}>
      <Text variant="bodyMedium" style={layout.fill}>
        {t(`trades.marks.${mark}.label`)}
      </Text>
      <AppIconButton
        icon="minus"
        mode="contained-tonal"
        selected
        label={t(`trades.marks.${mark}.remove`)}
        disabled={markedCount === 0}
        onPress={() => unmarkSpare(store, item.id, mark).catch(showError)}
      />
      <Text variant="titleMedium" style={[layout.centerText, styles.markedCount]}>
        {formatInteger(markedCount)}
      </Text>
      <AppIconButton
        icon="plus"
        mode="contained-tonal"
        selected
        label={t(`trades.marks.${mark}.add`)}
        disabled={item.availableCount === 0}
        onPress={() => markSpare(store, item.id, mark).catch(showError)}
      />
    </View>
  );
}

interface DuplicateRowProps {
  item: DuplicateItem;
  isExpanded: boolean;
  /** Null collapses the row. */
  onExpand(itemId: string | null): void;
}

export const DuplicateRow = memo(function DuplicateRow({
  item,
  isExpanded,
  onExpand,
}: DuplicateRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  return (
    <>
      <ToggleRow
        variant="disclosure"
        isOn={isExpanded}
        onToggle={() => onExpand(isExpanded ? null : item.id)}
      >
        <SpareSummary item={item} />
      </ToggleRow>
      {isExpanded && (
        <View style={[styles.controls, { backgroundColor: colors.background }]}>
          <MarkStepper item={item} mark="kept" />
          <MarkStepper item={item} mark="traded" />
          <AppButton onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}>
            {t('trades.openItem')}
          </AppButton>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    marginVertical: spacing.xs,
    paddingTop: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.md,
  },
  markedCount: { minWidth: spacing.lg },
});
