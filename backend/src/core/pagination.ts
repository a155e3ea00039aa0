import { createValidationError, type ApiError } from '@crewfolk/contract/errors';
import type { Page } from '@crewfolk/contract/route';
import { UUID_PATTERN } from '@crewfolk/contract/schemas';
import { isValid, parseISO } from 'date-fns';

export const PAGE_SIZE = 20;

/** One row more than a page, which shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** A list query selects its sort key as `concat(timestamp, '|', id) AS cursor`. */
export type CursorRow<Item> = Item & { cursor: string };

type Keyset = [timestamp: string, id: string];

export const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const KEYSET_PATTERN = new RegExp(
  String.raw`^([1-9]\d{3}-\d\d-\d\d \d\d:\d\d:\d\d(?:\.\d{1,6})?\+00)\|(${UUID_PATTERN})$`,
);

export function createInvalidCursorError(): ApiError {
  return createValidationError({ cursor: 'This list is out of date. Refresh it and try again.' });
}

/** Without a cursor, returns the keyset at `startTimestamp`; the default suits a newest-first list. */
export function decodeCursor(cursor: string | undefined, startTimestamp = 'infinity'): Keyset {
  if (!cursor) return [startTimestamp, NIL_UUID];
  const [, timestamp, id] = KEYSET_PATTERN.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  if (!timestamp || !id || !isValid(parseISO(timestamp))) throw createInvalidCursorError();
  return [timestamp, id];
}

export function buildPage<Item>(rows: CursorRow<Item>[], pageSize = PAGE_SIZE): Page<Item> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize).map(({ cursor: _cursor, ...item }) => item as Item),
    next: lastRow ? Buffer.from(lastRow.cursor).toString('base64url') : null,
  };
}
