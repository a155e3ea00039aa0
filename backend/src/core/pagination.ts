import { createValidationError, type ApiError } from '@crewfolk/contract/errors';
import type { Page } from '@crewfolk/contract/route';
import { UUID_PATTERN } from '@crewfolk/contract/schemas';
import { isValid, parseISO } from 'date-fns';

export const PAGE_SIZE = 20;

/** One row more than a page, which shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** A cursor is the last row's sort key, its fields joined by "|", in base64url. A list query selects it as `cursor`. */
export type CursorRow<Item> = Item & { cursor: string };

type Keyset = [timestamp: string, id: string];

export const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const TIMESTAMP_PATTERN = /^[1-9]\d{3}-\d\d-\d\d \d\d:\d\d:\d\d(?:\.\d{1,6})?\+00$/;
const ID_PATTERN = new RegExp(`^${UUID_PATTERN}$`);
const FIELD_VALIDATORS = {
  index: (field: string) => /^\d{1,7}$/.test(field),
  number: (field: string) => /^\d{1,10}$/.test(field),
  timestamp: (field: string) => TIMESTAMP_PATTERN.test(field) && isValid(parseISO(field)),
  id: (field: string) => ID_PATTERN.test(field),
};

function createInvalidCursorError(): ApiError {
  return createValidationError({ cursor: 'This list is out of date. Refresh it and try again.' });
}

export function encodeCursor(...fields: (string | number)[]): string {
  return Buffer.from(fields.join('|')).toString('base64url');
}

export function decodeCursorFields(cursor: string, types: (keyof typeof FIELD_VALIDATORS)[]): string[] {
  const fields = Buffer.from(cursor, 'base64url').toString().split('|');
  const areValid = types.every((type, index) => FIELD_VALIDATORS[type](fields[index] ?? ''));
  if (!areValid || fields.length !== types.length) throw createInvalidCursorError();
  return fields;
}

/** Without a cursor, returns the keyset at `startTimestamp`; the default suits a newest-first list. */
export function decodeCursor(cursor: string | undefined, startTimestamp = 'infinity'): Keyset {
  return cursor ? (decodeCursorFields(cursor, ['timestamp', 'id']) as Keyset) : [startTimestamp, NIL_UUID];
}

/** Like `decodeCursor`, for a list that is ordered by a section number first. */
export function decodeSectionCursor(
  cursor: string | undefined,
  startSection: number,
  startTimestamp = 'infinity',
): [section: number, ...Keyset] {
  if (!cursor) return [startSection, startTimestamp, NIL_UUID];
  const [section, ...keyset] = decodeCursorFields(cursor, ['index', 'timestamp', 'id']);
  return [Number(section), ...(keyset as Keyset)];
}

export function buildPage<Item>(rows: CursorRow<Item>[], pageSize = PAGE_SIZE): Page<Item> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize).map(({ cursor: _cursor, ...item }) => item as Item),
    next: lastRow ? encodeCursor(lastRow.cursor) : null,
  };
}
