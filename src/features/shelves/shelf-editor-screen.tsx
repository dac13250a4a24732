export function ShelfEditorScreen(): null {
  return null;
}
