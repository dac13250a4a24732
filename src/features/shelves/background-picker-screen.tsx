export function BackgroundPickerScreen(): null {
  return null;
}
