import { searchRoutes } from '@crewfolk/contract/search';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { suggestCities } from './analyser/cities';
import { suggestHashtags } from './hashtags';
import { searchPeople } from './people';
import { startPostingCache } from './postings/lifecycle';
import { indexProfile } from './profileIndex';

const SUGGESTION_COUNT = 8;

export const searchModule: Module = {
  routes: [
    implementRoute(searchRoutes.searchPeople, searchPeople),
    implementRoute(searchRoutes.suggestHashtags, async ({ db }, { prefix }) => ({
      items: await suggestHashtags(db, prefix, SUGGESTION_COUNT),
    })),
    implementRoute(searchRoutes.suggestCities, (_context, { prefix }) => ({
      items: suggestCities(prefix, SUGGESTION_COUNT),
    })),
  ],
  hooks: { profileChanged: indexProfile },
  start: startPostingCache,
};
