import { MODULES } from '@crewfolk/backend/modules';
import { blockRoutes } from '@crewfolk/contract/connections';
import { beforeAll, expect, test } from 'vitest';
import { createAccessScenario, PRIVATE_TEXT } from '../support/accessScenario';
import { ACCESS_TABLE, CONTRACT_ROUTES } from '../support/accessTable';
import { acceptInvitation, inviteUsers, removeMember } from '../support/groups';
import { setUpServer } from '../support/testServer';

const server = setUpServer({ env: { INSTAGRAM_PREVIEWS: 'false' } });
let scenario;
let readingCallers;

async function createCallers({ owner, group }) {
  const [stranger, blocked, removed] = await server.createUsers(3);
  await owner.call(blockRoutes.block, { id: blocked.id });
  await inviteUsers(owner, group, [removed]);
  await acceptInvitation(removed, group);
  await removeMember(owner, group, removed);
  return { stranger, blocked, removed, nobody: server.anonymous };
}

beforeAll(async () => {
  scenario = await createAccessScenario(server);
  readingCallers = await createCallers(scenario);
});

/** Returns the error status, or for a success 'ok', or 'leak' if it holds text that the caller must not see. */
function getOutcome(caller, route, input, forbiddenPattern) {
  return caller.call(route, input).then(
    (response) => (forbiddenPattern.test(JSON.stringify(response)) ? 'leak' : 'ok'),
    (error) => error.status,
  );
}

test('every route in the contract has a row', () => {
  expect(ACCESS_TABLE.map(([name]) => name).sort()).toEqual([...CONTRACT_ROUTES.keys()].sort());
});

test("the server implements exactly the contract's routes", () => {
  const names = MODULES.flatMap(({ routes }) => routes).map(
    ({ method, path }) => `${method.toUpperCase()} ${path}`,
  );
  expect(names.sort()).toEqual([...CONTRACT_ROUTES.keys()].sort());
});

test.each(ACCESS_TABLE)('%s', async (name, input, expectedOutcomes) => {
  const route = CONTRACT_ROUTES.get(name);
  // A write can change its caller's standing, so each one gets new callers.
  const callers = route.method === 'get' ? readingCallers : await createCallers(scenario);

  const outcomes = {};
  for (const [role, caller] of Object.entries(callers)) {
    const forbiddenPattern = new RegExp(
      role === 'blocked' ? `${PRIVATE_TEXT}|${scenario.owner.id}` : PRIVATE_TEXT,
    );
    outcomes[role] = await getOutcome(caller, route, scenario.resolveInput(input), forbiddenPattern);
  }

  expect(outcomes).toEqual({
    ...expectedOutcomes,
    nobody: route.access === 'public' ? expectedOutcomes.stranger : 401,
  });
});
