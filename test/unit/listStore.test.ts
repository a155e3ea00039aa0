import { ListStore } from '@crewfolk/backend/search/postings/listStore';
import { RoaringBitmap32 } from 'roaring-wasm';
import { beforeEach, expect, test } from 'vitest';

const LONG_LIST_LENGTH = 200;
// Room for one long list, but not for two.
const STORE_BYTE_COUNT = 2000;

const createList = (length) => new RoaringBitmap32(Array.from({ length }, (_value, index) => index));

let store;
let longList;

beforeEach(() => {
  store = new ListStore(STORE_BYTE_COUNT);
  longList = createList(LONG_LIST_LENGTH);
  store.setList('#jazz', longList);
});

test('a long list evicts the least recently used one', () => {
  store.setList('#folk', createList(LONG_LIST_LENGTH));
  expect(store.getList('#jazz')).toBeUndefined();
});

test('short lists never evict a long one', () => {
  for (let index = 0; index < 20_000; index += 1) store.setList(`#${index}`, createList(1));
  expect(store.getList('#jazz')).toBe(longList);
});

test('an evicted list stays usable until removed lists are freed', () => {
  store.setList('#folk', createList(LONG_LIST_LENGTH));
  expect(longList.isDisposed).toBe(false);
  store.freeRemovedLists();
  expect(longList.isDisposed).toBe(true);
});

test('a list that is set again is not freed', () => {
  store.setList('#jazz', longList);
  store.freeRemovedLists();
  expect(longList.isDisposed).toBe(false);
});

test('a list that is set again counts with its new size', () => {
  const initialFillRatio = store.getFillRatio();
  store.setList('#jazz', longList.add(1000));
  expect(store.getFillRatio()).toBeGreaterThan(initialFillRatio);
});
