import { useFocusEffect } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listPlacements, type PlacedItem, replacePlacements } from '../../../data/placements';
import {
  createHistory,
  pushSnapshot,
  redoStep,
  type UndoHistory,
  undoStep,
} from '../../../domain/undo-history';
import { useStore } from '../../../ui/contexts';
import { useFeedback } from '../../../ui/feedback/feedback-provider';

type History = UndoHistory<PlacedItem[]>;

/** Shows the result of `edit` at once, and writes it as one undoable step. */
export type EditPlacements = (edit: (placements: PlacedItem[]) => PlacedItem[]) => void;

export interface PlacementEditor {
  placements: PlacedItem[];
  canUndo: boolean;
  canRedo: boolean;
  editPlacements: EditPlacements;
  undoEdit(): void;
  redoEdit(): void;
}

/** Adds no step when `placements` equals the present snapshot. */
function pushIfChanged(history: History, placements: PlacedItem[]): History {
  return pushSnapshot(history, replaceEqualDeep(history.present, placements));
}

/**
 * Undefined until the placements are read. It bypasses the query cache, where the refetch after one
 * gesture could arrive during the next and move a toy back.
 */
export function usePlacementEditor(shelfId: string): PlacementEditor | undefined {
  const { t } = useTranslation();
  const store = useStore();
  const { showNotice, showError } = useFeedback();
  const [history, setHistory] = useState<History>();
  // A second gesture can end before React renders the first.
  const latestHistory = useRef<History>(undefined);
  const storedHistory = useRef<History>(undefined);

  const showHistory = useCallback((nextHistory: History | undefined) => {
    latestHistory.current = nextHistory;
    setHistory(nextHistory);
  }, []);

  // The item picker writes while this screen is covered. Its additions become one undoable step.
  useFocusEffect(
    useCallback(() => {
      store
        .read((db) => listPlacements(db, shelfId))
        .then((placements) => {
          const previous = latestHistory.current;
          storedHistory.current = previous
            ? pushIfChanged(previous, placements)
            : createHistory(placements);
          showHistory(storedHistory.current);
        }, showError);
    }, [store, shelfId, showHistory, showError]),
  );

  const commitHistory = useCallback(
    async (update: (previous: History) => History) => {
      const nextHistory = latestHistory.current && update(latestHistory.current);
      if (!nextHistory || nextHistory === latestHistory.current) return;
      showHistory(nextHistory);
      try {
        await replacePlacements(store, shelfId, nextHistory.present);
        storedHistory.current = nextHistory;
      } catch {
        // A later edit writes a snapshot that includes this one, and reports its own failure.
        if (nextHistory !== latestHistory.current) return;
        showNotice(t('shelves.saveFailed'));
        const present = await store.read((db) => listPlacements(db, shelfId));
        showHistory({ ...nextHistory, ...storedHistory.current, present });
      }
    },
    [store, shelfId, showHistory, showNotice, t],
  );

  const editPlacements = useCallback<EditPlacements>(
    (edit) => {
      commitHistory((previous) => pushIfChanged(previous, edit(previous.present))).catch(showError);
    },
    [commitHistory, showError],
  );

  return (
    history && {
      placements: history.present,
      canUndo: history.past.length > 0,
      canRedo: history.future.length > 0,
      editPlacements,
      undoEdit: () => void commitHistory(undoStep).catch(showError),
      redoEdit: () => void commitHistory(redoStep).catch(showError),
    }
  );
}
