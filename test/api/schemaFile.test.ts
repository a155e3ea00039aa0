import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { dumpMigratedSchema, dumpSchema, SCHEMA_PATH } from '../../dev/schema/dumpSchema';

/** Loads and dumps the schema again, so the formatting of the server that first dumped it does not matter. */
const normalizeSchema = (schema) => dumpSchema((client) => client.query(schema));

test('schema.sql creates what the migrations do; `npm run schema` updates it', async () => {
  const migratedSchema = await normalizeSchema(await dumpMigratedSchema());
  expect(await normalizeSchema(readFileSync(SCHEMA_PATH, 'utf8'))).toBe(migratedSchema);
});
