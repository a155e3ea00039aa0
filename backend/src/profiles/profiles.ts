import type { Profile } from '@crewfolk/contract/profiles';
import type { UserContext } from '../core/context';
import { queryOptionalRow } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { refreshStalePreviews } from '../instagram/previewQueue';
import { PUBLIC_PROFILE_COLUMNS } from '../people/columns';
import { RELATIONSHIP_JSON } from '../people/relationship';
import { USER_IS_VISIBLE } from '../people/visibility';
import { listSamples } from '../samples/queries';

export async function loadProfile(context: UserContext, userId: string): Promise<Profile> {
  const profile = await queryOptionalRow<Omit<Profile, 'samples'>>(
    context.db,
    `SELECT ${PUBLIC_PROFILE_COLUMNS}, ${RELATIONSHIP_JSON} AS relationship
     FROM users u WHERE u.id = $2 AND ${USER_IS_VISIBLE}`,
    [context.viewerId, userId],
  );
  if (!profile) throw createNotFoundError('profile');

  const [samples] = await Promise.all([
    listSamples(context.db, userId),
    refreshStalePreviews(context, userId),
  ]);
  return { ...profile, samples };
}
