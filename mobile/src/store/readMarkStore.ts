import { createThreadValueStore } from './threadValueStore';

/** The id of the newest message read in each thread, until the server acknowledges it. */
export const {
  useStore: useReadMarkStore,
  setValue: setReadMark,
  restoreValues: restoreReadMarks,
} = createThreadValueStore('readMarks');
