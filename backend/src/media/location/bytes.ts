/** The file holds a location in a place that cannot be overwritten. */
export class UnerasableLocationError extends Error {}

/** Yields the offset of each occurrence of `signature`, a Latin-1 string. */
export function* findSignature(bytes: Buffer, signature: string): Generator<number> {
  let offset = bytes.indexOf(signature, 0, 'latin1');
  while (offset !== -1) {
    yield offset;
    offset = bytes.indexOf(signature, offset + 1, 'latin1');
  }
}

/** Runs `edit` on `bytes` and returns whether it changed them. */
export function applyEdit(bytes: Buffer, edit: (bytes: Buffer) => void): boolean {
  const original = Buffer.from(bytes);
  edit(bytes);
  return !bytes.equals(original);
}
