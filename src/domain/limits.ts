export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;
export const MAX_RARITY_LABEL_LENGTH = 12;
export const MAX_SHELF_NAME_LENGTH = 40;
export const MAX_CURRENCY_SYMBOL_LENGTH = 4;

export const MAX_AMOUNT = 100_000;
export const MAX_MONTHLY_BUDGET = 10_000_000;
export const MAX_TOTAL_KINDS = 200;

export const MAX_PLACEMENTS_PER_SHELF = 200;
export const MIN_PLACEMENT_SCALE = 0.2;
export const MAX_PLACEMENT_SCALE = 3;

export const MAX_PHOTOS_PER_PICK = 30;
export const MAX_SUBJECTS_PER_PHOTO = 20;
export const MAX_PHOTO_BYTES = 100_000_000;
export const MAX_PHOTO_PIXELS = 65_000_000;
