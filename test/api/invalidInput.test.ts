import { newMessageSchema } from '@crewfolk/contract/chat';
import { connectionRoutes } from '@crewfolk/contract/connections';
import { buildRequest } from '@crewfolk/contract/route';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { createAccessScenario } from '../support/accessScenario';
import { ACCESS_TABLE, CONTRACT_ROUTES } from '../support/accessTable';
import { setUpServer } from '../support/testServer';

const SEED = 21;
const RANDOM_RUNS_PER_FIELD = 3;
const SQL_METACHARACTERS = `'\\%_&|!():*`;
const EDGE_VALUES = [
  undefined,
  null,
  SQL_METACHARACTERS,
  'a\0b',
  'é'.repeat(20_000),
  1e308,
  -1,
  ['\0'],
  { toString: 1 },
];

const server = setUpServer({ env: { INSTAGRAM_PREVIEWS: 'false' } });
let scenario;

beforeAll(async () => {
  scenario = await createAccessScenario(server);
});

const listFieldNames = (schema) => Object.keys(schema.describe().keys ?? {});
const getStatus = (request) =>
  request.then(
    () => 200,
    (error) => error.status,
  );

/** Checks every edge value, and then random JSON values, in each field of `schema`. */
function checkEachField(schema, check) {
  const names = listFieldNames(schema);
  const examples = names.flatMap((name) => EDGE_VALUES.map((value) => [name, value]));
  const property = fc.asyncProperty(
    fc.constantFrom(...names),
    fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
    check,
  );
  return fc.assert(property, {
    seed: SEED,
    examples,
    numRuns: examples.length + names.length * RANDOM_RUNS_PER_FIELD,
  });
}

const rows = ACCESS_TABLE.map(([name, input]) => ({ name, input, route: CONTRACT_ROUTES.get(name) }));

const isAimedAtOwner = ({ input }) => Object.values(input).includes('$owner');

/** A route about the owner is called by a second, new user, or it would return before any field reaches SQL. */
async function prepareCaller(row) {
  if (!isAimedAtOwner(row)) return scenario.owner;
  const caller = await server.createUser();
  if (row.route === connectionRoutes.setNote)
    await caller.call(connectionRoutes.request, { id: scenario.owner.id });
  return caller;
}

test.each(['POST /users/:id/connection/request', 'PUT /users/:id/connection/note'])(
  'the caller of %s can store a note',
  async (routeName) => {
    const row = rows.find(({ name }) => name === routeName);
    const caller = await prepareCaller(row);
    await caller.call(row.route, { ...scenario.resolveInput(row.input), note: SQL_METACHARACTERS });
    expect(await caller.listAll(connectionRoutes.listSent)).toMatchObject([{ note: SQL_METACHARACTERS }]);
  },
);

describe('an invalid field never gives a 500', () => {
  test.each(rows.filter(({ route }) => listFieldNames(route.schema).length > 0))(
    '$name',
    ({ route, input }) =>
      checkEachField(route.schema, async (name, value) => {
        const isPathParameter = route.path.split(/[/@]/).includes(`:${name}`);
        const sentValue = isPathParameter && typeof value !== 'string' ? JSON.stringify(value) : value;
        const caller = await prepareCaller({ route, input });
        // A 429 would also keep the field from reaching SQL.
        if (route.method !== 'get') await server.queryRows('DELETE FROM rate_limits');
        const request = caller.call(route, { ...scenario.resolveInput(input), [name]: sentValue });
        expect(await getStatus(request)).toBeLessThan(500);
      }),
  );
});

describe('a missing or malformed body never gives a 500', () => {
  test.each(rows.filter(({ route }) => route.method !== 'get'))('$name', async ({ route, input }) => {
    const user = await server.createUser();
    const { method, url } = buildRequest(route, scenario.resolveInput(input));
    for (const body of ['{"a":', 'null', '[1]', '']) {
      const request = user.sendRequest({
        method,
        url,
        data: Buffer.from(body),
        headers: { 'Content-Type': 'application/json' },
      });
      expect(await getStatus(request)).toBeLessThan(500);
    }
  });
});

describe('message:send', () => {
  test('an invalid field never gives an internal error', async () => {
    const socket = await scenario.owner.connectSocket();
    await checkEachField(newMessageSchema, async (name, value) => {
      const message = {
        threadId: scenario.group.threadId,
        body: 'Hello',
        clientId: crypto.randomUUID(),
        [name]: value,
      };
      expect((await socket.emitWithAck('message:send', message)).error?.code).not.toBe('internal_error');
    });
  });

  test.each([[undefined], [null], ['text'], [[]]])('the payload %j is rejected', async (payload) => {
    const socket = await scenario.owner.connectSocket();
    expect(await socket.emitWithAck('message:send', payload)).toMatchObject({
      error: { code: 'invalid_input' },
    });
  });
});

test('an oversized body gets 413', async () => {
  expect(
    await getStatus(
      scenario.owner.sendRequest({ method: 'patch', url: '/me', data: { bio: 'x'.repeat(300_000) } }),
    ),
  ).toBe(413);
});
