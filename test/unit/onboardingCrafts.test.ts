import { listOwnCrafts } from '@crewfolk/backend/search/indexing/profiles';
import { convertCraftToHashtag, DISCIPLINE_CRAFTS } from '@crewfolk/contract/crafts';
import { expect, test } from 'vitest';

test.each(Object.entries(DISCIPLINE_CRAFTS))(
  "search reads a craft in each of a %s's specific hashtags",
  (_discipline, crafts) => {
    const isUnread = (hashtag) =>
      listOwnCrafts({ displayName: '', bio: '', disciplines: [], hashtags: [hashtag], city: null }).length ===
      0;
    expect(crafts.slice(1).map(convertCraftToHashtag).filter(isUnread)).toEqual([]);
  },
);
