import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { findGroupLeader, type PullFormValues } from '../../domain/pull-form';
import { RowEditor } from './row-editor';
import { SameToyDialog } from './same-toy-dialog';
import { SameToyPrompt } from './same-toy-prompt';

export function RowList(): ReactElement {
  const { control } = useFormContext<PullFormValues>();
  const [mode, rows] = useWatch({ control, name: ['mode', 'rows'] });
  const [matchedIndex, setMatchedIndex] = useState<number | null>(null);
  const canRemove = rows.filter((row) => row.isIncluded).length > 1;

  return (
    <>
      <SameToyPrompt onSelect={setMatchedIndex} />
      {/* A row that is removed in Bulk register stays as an excluded one, so no number changes. */}
      {rows.map(
        (row, index) =>
          (row.isIncluded || mode === 'cutout') && (
            <RowEditor
              key={row.photoKey}
              index={index}
              photoKey={row.photoKey}
              leaderIndex={rows.indexOf(findGroupLeader(rows, row))}
              hasIncludeToggle={mode === 'cutout'}
              canRemove={mode === 'bulk' && canRemove}
              onMatch={setMatchedIndex}
            />
          ),
      )}
      {matchedIndex !== null && (
        <SameToyDialog index={matchedIndex} onClose={() => setMatchedIndex(null)} />
      )}
    </>
  );
}
