import { useState } from 'react';

import type { LocalMedia } from '../domain/media';
import type { MediaPickFailure, MediaSource } from '../services/mediaPicker';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { importMedia, type ImportRejection } from '../store/localMedia';

export type MediaProblem = MediaPickFailure | ImportRejection;

export interface MediaImport {
  /** The number of picked items that are not compressed yet. */
  pendingCount: number;
  /** The distinct problems of the latest pick. */
  problems: MediaProblem[];
  /** Calls `onImported` for each accepted item, in order. Items past `maxCount` are refused. */
  pickMedia(
    source: MediaSource,
    maxCount: number,
    onImported: (media: LocalMedia) => void,
  ): Promise<void>;
}

export function useMediaImport(): MediaImport {
  const dispatch = useAppDispatch();
  const { mediaPicker } = useServices();
  const [pendingCount, setPendingCount] = useState(0);
  const [problems, setProblems] = useState<MediaProblem[]>([]);

  const addProblem = (problem: MediaProblem): void =>
    setProblems(previous => [...new Set([...previous, problem])]);

  const pickMedia: MediaImport['pickMedia'] = async (source, maxCount, onImported) => {
    setProblems([]);
    const pick = await mediaPicker.pickMedia(source, maxCount);
    if (pick.status !== 'picked') {
      addProblem(pick.status);
      return;
    }
    let importedCount = 0;
    for (const [index, item] of pick.items.entries()) {
      if (importedCount === maxCount) {
        addProblem('too_many_media_items');
        break;
      }
      setPendingCount(Math.min(pick.items.length - index, maxCount - importedCount));
      const result = await dispatch(importMedia(item));
      if ('media' in result) {
        importedCount += 1;
        onImported(result.media);
      } else {
        addProblem(result.rejection);
      }
    }
    setPendingCount(0);
  };

  return { pendingCount, problems, pickMedia };
}
