import { searchRoutes } from '@crewfolk/contract/search';
import { beforeEach } from 'vitest';
import { setUpServer } from './testServer';

/** Runs a server on which each test starts with one user, `community.viewer`, who runs the searches. */
export function setUpSearchCommunity() {
  const server = setUpServer();
  const community = {
    server,
    searchPeople: (q, input) => community.viewer.call(searchRoutes.searchPeople, { q, ...input }),

    /** Returns the handles on every page. */
    async findHandles(q, filters) {
      const people = await community.viewer.listAll(searchRoutes.searchPeople, { q, ...filters });
      return people.map((person) => person.handle);
    },

    /** Later profiles get more followers, so a tie lists them in reverse and never by random id. */
    async createCreators(profilesByHandle, sharedFields) {
      const users = {};
      for (const [index, [handle, profile]] of Object.entries(profilesByHandle).entries()) {
        users[handle] = await server.createUser({ handle, ...sharedFields, ...profile });
        await server.queryRows('UPDATE users SET follower_count = $2 WHERE handle = $1', [
          handle,
          2 ** index - 1,
        ]);
      }
      return users;
    },
  };

  beforeEach(async () => {
    await server.queryRows('DELETE FROM accounts');
    community.viewer = await server.createUser();
  });
  return community;
}
