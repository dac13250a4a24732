import type { SkImage } from '@shopify/react-native-skia';
import pLimit from 'p-limit';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SUBJECTS_PER_PHOTO } from '../../domain/limits';
import type { Polygon } from '../../domain/tracing/polygon';
import { traceLoop } from '../../domain/tracing/trace-loop';
import {
  addOutline,
  addStroke,
  type BrushStroke,
  type TracedToy,
} from '../../domain/tracing/traced-toys';
import { useFeedback } from '../../ui/feedback/feedback-provider';
import { toTraceablePhoto } from './render-cutout';

export interface Tracing {
  toys: TracedToy[];
  /** The loops whose edges are still being found. */
  pendingLoops: Polygon[];
  canUndo: boolean;
  applyLoop(loop: Polygon): void;
  applyStroke(stroke: BrushStroke): void;
  undoEdit(): void;
  /** Resolves to the toys once every edit so far is applied. */
  waitForToys(): Promise<TracedToy[]>;
}

/** Applies edits in order through a queue, so the user can draw on while an edge is being found. */
export function useTracedToys(photo: SkImage, allowsSeveralToys: boolean): Tracing {
  const { t } = useTranslation();
  const { showNotice, showError, dismissNotice } = useFeedback();
  const [enqueueEdit] = useState(() => pLimit(1));
  const [toys, setToys] = useState<TracedToy[]>([]);
  const [pendingLoops, setPendingLoops] = useState<Polygon[]>([]);
  const history = useRef<TracedToy[][]>([]);
  const unmountSignal = useRef<AbortSignal>(undefined);

  useEffect(() => {
    const controller = new AbortController();
    unmountSignal.current = controller.signal;
    return () => controller.abort();
  }, []);

  function getCurrentToys(): TracedToy[] {
    return history.current.at(-1) ?? [];
  }

  function commitToys(nextToys: TracedToy[]): void {
    if (nextToys.length > MAX_SUBJECTS_PER_PHOTO) {
      showNotice(t('trace.tooManyToys', { maxCount: MAX_SUBJECTS_PER_PHOTO }));
    } else if (nextToys.length > 0) {
      history.current.push(nextToys);
      setToys(nextToys);
      dismissNotice();
    }
  }

  async function traceToy(loop: Polygon): Promise<void> {
    if (unmountSignal.current?.aborted) return;
    const outline = await traceLoop(toTraceablePhoto(photo), loop, unmountSignal.current);
    if (outline) commitToys(addOutline(allowsSeveralToys ? getCurrentToys() : [], outline));
    else if (!unmountSignal.current?.aborted) showNotice(t('trace.nothingFound'));
  }

  return {
    toys,
    pendingLoops,
    canUndo: toys.length > 0 || pendingLoops.length > 0,
    applyLoop(loop) {
      setPendingLoops((loops) => [...loops, loop]);
      void enqueueEdit(traceToy, loop)
        .catch(showError)
        .finally(() => setPendingLoops((loops) => loops.slice(1)));
    },
    applyStroke(stroke) {
      void enqueueEdit(() => commitToys(addStroke(getCurrentToys(), stroke)));
    },
    undoEdit() {
      void enqueueEdit(() => {
        history.current.pop();
        setToys(getCurrentToys());
      });
    },
    waitForToys: () => enqueueEdit(getCurrentToys),
  };
}
