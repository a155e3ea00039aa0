import { blockRoutes, connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import { profileRoutes } from '@crewfolk/contract/profiles';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpServer } from '../support/testServer';

const USER_COUNT = 4;
const ROUTES = { ...connectionRoutes, ...followRoutes, ...blockRoutes };
// Repeats weight the choice, so that blocks and declines do not freeze most pairs.
const ACTIONS =
  'request request request accept accept decline withdraw end follow follow unfollow removeFollower block unblock unblock unblock unblock'.split(
    ' ',
  );

const server = setUpServer();

/** The rules as a set of directed facts, such as "follows 0 1". */
class Model {
  facts = new Set();

  has = (fact, from, to) => this.facts.has(`${fact} ${from} ${to}`);
  add = (fact, from, to) => this.facts.add(`${fact} ${from} ${to}`);
  delete = (fact, from, to) => this.facts.delete(`${fact} ${from} ${to}`);
  isBlocked = (first, second) => this.has('blocks', first, second) || this.has('blocks', second, first);

  deleteBothWays(facts, first, second) {
    for (const fact of facts) {
      this.delete(fact, first, second);
      this.delete(fact, second, first);
    }
  }

  getState(viewer, other) {
    if (this.has('connected', viewer, other) || this.has('connected', other, viewer)) return 'connected';
    if (this.has('requested', viewer, other)) return 'sent';
    if (this.has('requested', other, viewer)) return 'received';
    return this.has('waits', viewer, other) ? 'waiting' : 'none';
  }

  applyAction(action, actor, other) {
    if (action === 'unblock') this.delete('blocks', actor, other);
    if (action === 'block') {
      this.add('blocks', actor, other);
      this.deleteBothWays(['connected', 'requested', 'follows'], actor, other);
    }
    if (this.isBlocked(actor, other)) return;

    const state = this.getState(actor, other);
    if (action === 'follow') this.add('follows', actor, other);
    if (action === 'unfollow') this.delete('follows', actor, other);
    if (action === 'removeFollower') this.delete('follows', other, actor);
    if (action === 'withdraw') this.delete('requested', actor, other);
    if (action === 'end') this.deleteBothWays(['connected'], actor, other);
    if (action === 'request' && state === 'none') this.add('requested', actor, other);
    if (action === 'decline' && this.delete('requested', other, actor)) this.add('waits', other, actor);
    if ((action === 'request' || action === 'accept') && state === 'received') {
      this.deleteBothWays(['requested', 'waits'], actor, other);
      this.add('connected', actor, other);
    }
  }

  getExpectedProfile(viewer, other) {
    if (this.isBlocked(viewer, other)) return { status: 404 };
    return {
      followerCount: [...Array(USER_COUNT).keys()].filter((user) => this.has('follows', user, other)).length,
      relationship: {
        connection: this.getState(viewer, other),
        following: this.has('follows', viewer, other),
        followsYou: this.has('follows', other, viewer),
      },
    };
  }
}

test.each([1, 2, 3])('random steps with seed %i agree with the model', async (seed) => {
  const users = await server.createUsers(USER_COUNT);
  const model = new Model();
  const step = fc.tuple(
    fc.constantFrom(...ACTIONS),
    fc.uniqueArray(fc.nat(USER_COUNT - 1), { minLength: 2, maxLength: 2 }),
  );

  for (const [action, [actor, other]] of fc.sample(step, { seed, numRuns: 250, unbiased: true })) {
    await users[actor]
      .call(ROUTES[action], { id: users[other].id })
      .catch((error) => expect([404, 409]).toContain(error.status));
    model.applyAction(action, actor, other);

    for (const [viewer, viewed] of [
      [actor, other],
      [other, actor],
    ]) {
      const profile = await users[viewer]
        .call(profileRoutes.getProfile, { id: users[viewed].id })
        .catch((error) => error);
      expect(profile, `after ${action} from ${actor} to ${other}`).toMatchObject(
        model.getExpectedProfile(viewer, viewed),
      );
    }
  }
});
