export type HandleSyntaxError = 'empty' | 'bad_characters' | 'too_long' | 'bad_dots' | 'reserved';

const MAX_HANDLE_LENGTH = 30;
const RESERVED_PATHS = new Set(
  'p reel reels tv share s stories explore accounts challenge direct invites about legal developer api'.split(
    ' ',
  ),
);

/** Checks a lower-case Instagram handle that has no leading `@`. */
export function getHandleSyntaxError(handle: string): HandleSyntaxError | null {
  if (handle === '') return 'empty';
  if (!/^[a-z\d._]+$/.test(handle)) return 'bad_characters';
  if (handle.length > MAX_HANDLE_LENGTH) return 'too_long';
  if (/^\.|\.\.|\.$/.test(handle)) return 'bad_dots';
  return RESERVED_PATHS.has(handle) ? 'reserved' : null;
}
