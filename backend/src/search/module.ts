import { searchRoutes } from '@crewfolk/contract/search';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { suggestCities } from './citySuggestions';
import { decryptCursor, encryptCursor } from './cursorEncryption';
import { suggestHashtags } from './hashtagSuggestions';
import { indexProfile, PROFILE_INDEX } from './indexing/profiles';
import { createReindexJob } from './indexing/reindex';
import { searchPeople } from './people';
import { startPostingCache } from './postings/lifecycle';
import { loadSearchStart } from './start';

export const searchModule: Module = {
  routes: [
    implementRoute(searchRoutes.searchPeople, async (context, input) => {
      const cursor = input.cursor && decryptCursor(context.config, input.cursor);
      const page = await searchPeople(context, { ...input, cursor });
      return { ...page, next: page.next && encryptCursor(context.config, page.next) };
    }),
    implementRoute(searchRoutes.getStart, loadSearchStart),
    implementRoute(searchRoutes.suggestHashtags, async ({ db }, { prefix }) => ({
      items: await suggestHashtags(db, prefix),
    })),
    implementRoute(searchRoutes.suggestCities, ({ session }, { prefix }) => ({
      items: suggestCities(prefix, session.city),
    })),
  ],
  hooks: { profileChanged: (tx, { userId }) => indexProfile(tx, userId) },
  jobs: [createReindexJob(PROFILE_INDEX)],
  start: startPostingCache,
};
