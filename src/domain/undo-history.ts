const MAX_UNDO_STEPS = 100;

export interface UndoHistory<Snapshot> {
  /** Oldest first. */
  past: Snapshot[];
  present: Snapshot;
  /** The next redo first. */
  future: Snapshot[];
}

export function createHistory<Snapshot>(present: Snapshot): UndoHistory<Snapshot> {
  return { past: [], present, future: [] };
}

// Each of these returns `history` itself when there is nothing to change.

export function pushSnapshot<Snapshot>(
  history: UndoHistory<Snapshot>,
  present: Snapshot,
): UndoHistory<Snapshot> {
  if (present === history.present) return history;
  return { past: [...history.past, history.present].slice(-MAX_UNDO_STEPS), present, future: [] };
}

export function undoStep<Snapshot>(history: UndoHistory<Snapshot>): UndoHistory<Snapshot> {
  const present = history.past.at(-1);
  if (present === undefined) return history;
  return { past: history.past.slice(0, -1), present, future: [history.present, ...history.future] };
}

export function redoStep<Snapshot>(history: UndoHistory<Snapshot>): UndoHistory<Snapshot> {
  const [present, ...future] = history.future;
  if (present === undefined) return history;
  return { past: [...history.past, history.present], present, future };
}
