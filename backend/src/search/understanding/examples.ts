import { findCueEnd, isCueWord, skipCueBackward } from '../text/cues';
import { tokenizeText, type Located } from '../text/tokens';

const MAX_EXAMPLE_COUNT = 3;
// In a longer text, such as a caption, "like" is only a word.
const MAX_QUERY_LENGTH = 20;

/** Returns the handles of "like @x" or "@x jaisa", with ranges that take in the cue, or else none. */
export function findExampleHandles(prose: string, handles: Located<string>[]): Located<string>[] {
  const [first, last] = [handles[0], handles.at(-1)];
  if (!first || !last || handles.length > MAX_EXAMPLE_COUNT) return [];
  const tokens = tokenizeText(prose);
  if (tokens.length > MAX_QUERY_LENGTH) return [];

  const indexBefore = tokens.filter(({ end }) => end <= first.start).length;
  const indexAfter = tokens.filter(({ start }) => start < last.end).length;
  if (!tokens.slice(indexBefore, indexAfter).every(({ word }) => isCueWord('conjunction', word))) return [];

  // The handles are blanked out, so any other character here is punctuation between them and the cue.
  const isBlank = (start: number | undefined, end: number | undefined): boolean =>
    !/[^ ]/.test(prose.slice(start, end));
  const cueStart = isBlank(tokens[indexBefore - 1]?.end, first.start)
    ? skipCueBackward('similarity', tokens.slice(0, indexBefore), indexBefore)
    : indexBefore;
  const cueEnd = isBlank(last.end, tokens[indexAfter]?.start)
    ? findCueEnd('similaritySuffix', tokens, indexAfter)
    : indexAfter;
  if (cueStart === indexBefore && cueEnd === indexAfter) return [];

  const start = Math.min(first.start, tokens[cueStart]?.start ?? first.start);
  const end = Math.max(last.end, tokens[cueEnd - 1]?.end ?? last.end);
  return handles.map(({ value }) => ({ value, start, end }));
}
