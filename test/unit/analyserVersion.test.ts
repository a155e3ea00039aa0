import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { listProfileTerms } from '@crewfolk/backend/search/indexing/profiles';
import { ANALYSER_VERSION } from '@crewfolk/backend/search/indexing/reindex';
import { expect, test } from 'vitest';
import { readCases } from '../support/fixtures';

const DATA_DIRECTORY = 'backend/src/search/data';

// After a change to the analyser or its data, raise ANALYSER_VERSION (once per release) and record the new hash.
const HASHES_BY_VERSION = { 1: 'b6bdd724241d', 2: '4d03abea9a85' };

test("the analyser's data and output are those of its version", () => {
  const hash = createHash('sha256');
  for (const name of readdirSync(DATA_DIRECTORY)
    .filter((file) => file.endsWith('.json'))
    .sort())
    hash.update(JSON.stringify(JSON.parse(readFileSync(`${DATA_DIRECTORY}/${name}`))));
  for (const creator of [...readCases('search-creators'), ...readCases('field-creators')])
    hash.update(
      listProfileTerms({ ...creator, postKeys: [] })
        .sort()
        .join(),
    );
  expect(hash.digest('hex').slice(0, 12)).toBe(HASHES_BY_VERSION[ANALYSER_VERSION]);
});
