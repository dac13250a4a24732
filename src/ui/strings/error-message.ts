import type { TFunction } from 'i18next';
import { AppError } from '../../domain/errors';

export function getErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof AppError) return t(`errors.${error.code}`, { replace: error.parameters });
  return t('errors.unexpected');
}
