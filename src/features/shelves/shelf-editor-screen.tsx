import type { ReactElement } from 'react';
import { getShelf } from '../../data/shelves';
import type { ScreenProps } from '../../routes';
import { Screen } from '../../ui/components/screen';
import { useScreenRecord } from '../../ui/queries';
import { EditorBody } from './editor/editor-body';
import { EditorToolbar } from './editor/editor-toolbar';
import { usePlacementEditor } from './editor/use-placement-editor';
import { ShelfOptionsButton } from './shelf-options-button';

export function ShelfEditorScreen({ route }: ScreenProps<'ShelfEditor'>): ReactElement {
  const { shelfId } = route.params;
  const shelf = useScreenRecord(['shelf', shelfId], (db) => getShelf(db, shelfId));
  const editor = usePlacementEditor(shelfId);
  if (!shelf || !editor) return <Screen title={shelf?.name ?? ''} leading="back" />;

  return (
    <Screen
      title={shelf.name}
      leading="back"
      trailing={<ShelfOptionsButton shelf={shelf} />}
      footer={<EditorToolbar shelf={shelf} editor={editor} />}
    >
      <EditorBody background={shelf.background} editor={editor} />
    </Screen>
  );
}
