export function ShelfItemPickerScreen(): null {
  return null;
}
