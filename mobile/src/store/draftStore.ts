import { createThreadValueStore } from './threadValueStore';

/** The unsent text of each thread. */
export const {
  useStore: useDraftStore,
  setValue: setDraft,
  restoreValues: restoreDrafts,
} = createThreadValueStore('drafts');
