import { listOwnCrafts } from '@crewfolk/backend/search/indexing/profiles';
import { convertCraftToHashtag, DISCIPLINE_CRAFTS } from '@crewfolk/contract/crafts';
import { expect, test } from 'vitest';

test.each(Object.entries(DISCIPLINE_CRAFTS))(
  "search reads a specific craft in each of a %s's hashtags",
  (discipline, [general, ...crafts]) => {
    const readCraftId = (craft) =>
      listOwnCrafts({
        displayName: '',
        bio: '',
        disciplines: [discipline],
        hashtags: [convertCraftToHashtag(craft)],
        city: null,
      })[0].id;
    // "Wedding photography" is a genre of its discipline, and no craft of its own.
    const ownCrafts = crafts.filter((craft) => !craft.endsWith(general.toLowerCase()));
    expect(ownCrafts.filter((craft) => readCraftId(craft) === discipline)).toEqual([]);
  },
);
