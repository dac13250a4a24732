import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { PullFormValues } from '../../domain/pull-form';
import type { Rect } from '../../services';
import { useFieldSchemas } from '../../ui/forms/schemas';

export interface ParsedPullForm extends Omit<PullFormValues, 'totalKinds' | 'amount'> {
  totalKinds: number | null;
  amount: number | null;
}

export type PullFormControls = UseFormReturn<PullFormValues, unknown, ParsedPullForm>;

export function usePullForm(defaultValues: PullFormValues): PullFormControls {
  const fields = useFieldSchemas();
  const row = z.object({
    photoKey: z.string(),
    groupKey: z.string(),
    name: fields.optionalName,
    itemId: z.string().nullable(),
    rarityId: z.string().nullish(),
    isIncluded: z.boolean(),
    bounds: z.custom<Rect | null>(),
  });
  const schema = z.object({
    mode: z.enum(['single', 'bulk', 'cutout']),
    originalPhotoKey: z.string().nullable(),
    rows: z.array(row),
    seriesName: fields.requiredName,
    totalKinds: fields.totalKinds,
    amount: fields.amount,
    date: z.string(),
    note: fields.note,
  });
  return useForm<PullFormValues, unknown, ParsedPullForm>({
    resolver: zodResolver(schema),
    defaultValues,
  });
}
