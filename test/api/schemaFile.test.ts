import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { dumpMigratedSchema, dumpSchema, SCHEMA_PATH } from '../../dev/schema/dumpSchema';

// Both are dumped by the same server, so its version's formatting does not matter.
test('schema.sql creates what the migrations do; `npm run schema` updates it', async () => {
  const loadedSchema = await dumpSchema((client) => client.query(readFileSync(SCHEMA_PATH, 'utf8')));
  expect(loadedSchema).toBe(await dumpMigratedSchema());
});
