/** Each code has a user-facing message under `errors` in the string resources. */
export type ErrorCode =
  | 'amountInvalid'
  | 'amountTooLarge'
  | 'cameraDenied'
  | 'cameraUnavailable'
  | 'cutoutFailed'
  | 'databaseDamaged'
  | 'databaseInUse'
  | 'databaseNewer'
  | 'itemNameTaken'
  | 'nothingToSave'
  | 'photoTooLarge'
  | 'photoUnreadable'
  | 'photoWriteFailed'
  | 'pickerFailed'
  | 'rarityLabelTaken'
  | 'recordNotFound'
  | 'seriesNameTaken'
  | 'shareFailed'
  | 'shelfFull'
  | 'textRequired'
  | 'textTooLong'
  | 'totalKindsInvalid';

type ErrorParameters = Record<string, string | number>;

/** An expected failure. `parameters` are interpolated into the message for `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly parameters: ErrorParameters;

  constructor(code: ErrorCode, options: { parameters?: ErrorParameters; cause?: unknown } = {}) {
    super(code, { cause: options.cause });
    this.code = code;
    this.parameters = options.parameters ?? {};
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is AppError {
  return error instanceof AppError && error.code === code;
}
