import type { Profile } from '@crewfolk/contract/profiles';
import type { UserContext } from '../core/context';
import { queryOptionalRow } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { PREVIEW_IS_STALE, refreshStalePreviews } from '../instagram/previewQueue';
import { PUBLIC_PROFILE_COLUMNS } from '../people/columns';
import { RELATIONSHIP_JSON } from '../people/relationship';
import { USER_IS_VISIBLE } from '../people/visibility';
import { listSamples } from '../samples/queries';

export async function loadProfile(context: UserContext, userId: string): Promise<Profile> {
  const row = await queryOptionalRow<Omit<Profile, 'samples'> & { stalePostKeys: string[] }>(
    context.db,
    `SELECT ${PUBLIC_PROFILE_COLUMNS}, ${RELATIONSHIP_JSON} AS relationship,
       ARRAY(SELECT post_key FROM work_samples s JOIN instagram_previews p USING (post_key)
             WHERE s.user_id = u.id AND ${PREVIEW_IS_STALE}) AS "stalePostKeys"
     FROM users u WHERE u.id = $2 AND ${USER_IS_VISIBLE}`,
    [context.viewerId, userId],
  );
  if (!row) throw createNotFoundError('profile');
  const { stalePostKeys, ...profile } = row;
  await refreshStalePreviews(context, stalePostKeys);
  return { ...profile, samples: await listSamples(context.db, userId) };
}
