import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { parseTotalKinds } from '../../domain/completion';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/limits';
import { parseAmount } from '../../domain/money';
import { parseOptionalText, parseRequiredText } from '../../domain/names';
import { useSettings } from '../contexts';
import { getErrorMessage } from '../strings/error-message';

type FieldSchema<Value> = z.ZodType<Value, string>;

/** Schemas that turn typed text into values through the domain parsers, with translated errors. */
interface FieldSchemas {
  createSchema<Value>(parse: (input: string) => Value): FieldSchema<Value>;
  requiredName: FieldSchema<string>;
  optionalName: FieldSchema<string>;
  note: FieldSchema<string>;
  amount: FieldSchema<number | null>;
  totalKinds: FieldSchema<number | null>;
}

export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const { currencySymbol } = useSettings();

  return useMemo(() => {
    function createSchema<Value>(parse: (input: string) => Value): FieldSchema<Value> {
      return z.string().transform((input, context) => {
        try {
          return parse(input);
        } catch (error) {
          context.addIssue(getErrorMessage(t, error));
          return z.NEVER;
        }
      });
    }
    return {
      createSchema,
      requiredName: createSchema((input) => parseRequiredText(input, MAX_NAME_LENGTH)),
      optionalName: createSchema((input) => parseOptionalText(input, MAX_NAME_LENGTH)),
      note: createSchema((input) => parseOptionalText(input, MAX_NOTE_LENGTH)),
      amount: createSchema((input) => parseAmount(input, currencySymbol)),
      totalKinds: createSchema(parseTotalKinds),
    };
  }, [t, currencySymbol]);
}
