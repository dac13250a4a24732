import { memo, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { findOwnedItem, type PullFormValues } from '../../domain/pull-form';
import { AppIconButton } from '../../ui/components/buttons';
import { Panel } from '../../ui/components/panel';
import { CheckRow } from '../../ui/forms/check-row';
import { ChoiceChip } from '../../ui/forms/choice-chip';
import { ChipRow, ErrorText } from '../../ui/forms/field';
import { useSelectedSeries } from '../../ui/forms/series-field';
import { TextField } from '../../ui/forms/text-field';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { layout, radius } from '../../ui/theme';
import { useFormPhoto } from './form-photos';
import { MissingKindChips, RowRarityChips } from './row-chips';
import { RowNumber, RowPhoto } from './row-photo';

interface RowEditorProps {
  index: number;
  photoKey: string;
  /** Differs from `index` when the row is marked as the same toy as another. */
  leaderIndex: number;
  hasIncludeToggle: boolean;
  canRemove: boolean;
  onMatch(index: number): void;
}

function RowNameField({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const { formatItemName } = useFormatter();
  const { control, setValue } = useFormContext<PullFormValues>();
  const [itemId, name] = useWatch({
    control,
    name: [`rows.${index}.itemId`, `rows.${index}.name`],
  });
  const ownedItem = findOwnedItem(useSelectedSeries()?.items ?? [], { itemId, name });
  return (
    <TextField
      name={`rows.${index}.name`}
      label={t('forms.itemName')}
      accessibilityHint={t('record.rowName', { number: index + 1 })}
      placeholder={t('forms.optional')}
      hint={ownedItem && t('record.duplicateOf', { name: formatItemName(ownedItem) })}
      onChangeText={() => setValue(`rows.${index}.itemId`, null)}
    />
  );
}

export const RowEditor = memo(function RowEditor({
  index,
  photoKey,
  leaderIndex,
  hasIncludeToggle,
  canRemove,
  onMatch,
}: RowEditorProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<PullFormValues>();
  const isIncluded = useWatch({ control, name: `rows.${index}.isIncluded` });
  const { sourceError } = useFormPhoto(photoKey);
  const number = index + 1;
  const isLeader = leaderIndex === index;

  function removeRow(): void {
    setValue(`rows.${index}.name`, '');
    setValue(`rows.${index}.isIncluded`, false);
  }

  return (
    <Panel>
      <View style={layout.row}>
        <View style={styles.photo}>
          <RowPhoto photoKey={photoKey} />
          <RowNumber index={index} />
        </View>
        <View style={layout.fill}>
          {isLeader ? (
            <RowNameField index={index} />
          ) : (
            <Text variant="titleSmall">{t('record.sameAsRow', { number: leaderIndex + 1 })}</Text>
          )}
        </View>
        {canRemove && (
          <AppIconButton
            icon="trash-can-outline"
            label={t('record.removeRow', { number })}
            onPress={removeRow}
          />
        )}
      </View>
      {sourceError ? (
        <ErrorText
          message={t(
            sourceError.code === 'photoTooLarge' ? 'record.rowTooLarge' : 'record.rowUnreadable',
            { number },
          )}
        />
      ) : (
        <ChipRow>
          {hasIncludeToggle && (
            <CheckRow
              label={t('record.include')}
              accessibilityLabel={t('record.includeRow', { number })}
              isChecked={isIncluded}
              onChange={(isChecked) => setValue(`rows.${index}.isIncluded`, isChecked)}
            />
          )}
          {isIncluded && isLeader && (
            <>
              <ChoiceChip
                icon="content-duplicate"
                label={t('record.sameAs')}
                accessibilityLabel={t('record.matchRow', { number })}
                onPress={() => onMatch(index)}
              />
              <RowRarityChips index={index} />
            </>
          )}
          {!isLeader && (
            <ChoiceChip
              icon="link-off"
              label={t('record.notTheSame')}
              onPress={() => setValue(`rows.${index}.groupKey`, photoKey)}
            />
          )}
        </ChipRow>
      )}
      {isIncluded && isLeader && <MissingKindChips index={index} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  photo: { width: 80, height: 80, borderRadius: radius.md, overflow: 'hidden' },
});
