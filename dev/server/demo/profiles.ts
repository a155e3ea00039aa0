import { signIn } from '@crewfolk/backend/auth/signIn';
import type { AppContext, UserContext } from '@crewfolk/backend/core/context';
import { executeSql } from '@crewfolk/backend/core/database';
import { loadSession } from '@crewfolk/backend/core/sessions';
import { storeImage, type StoredMedia } from '@crewfolk/backend/media/records';
import { createUser, updateUser } from '@crewfolk/backend/profiles/users';
import { addInstagramPosts } from '@crewfolk/backend/samples/instagramPosts';
import { addUploadedSample } from '@crewfolk/backend/samples/portfolio';
import type { Discipline } from '@crewfolk/contract/disciplines';
import type { NewUser } from '@crewfolk/contract/profiles';
import { getDemoEmail } from './accounts';
import { renderArtwork } from './artwork';

export interface DemoCreator extends NewUser {
  disciplines: [Discipline, ...Discipline[]];
  bio: string;
  hashtags: string[];
  captions: string[];
}

async function storeArtwork(
  context: AppContext,
  ownerId: string | null,
  creator: DemoCreator,
  index: number,
): Promise<StoredMedia> {
  const image = await renderArtwork(creator.disciplines[0], `${creator.handle}-${index}`);
  return storeImage(context, { ownerId, name: 'artwork.jpg' }, image);
}

/** The shortcode is invented, so its preview is stored directly and never fetched or expired. */
async function addInstagramSample(actor: UserContext, creator: DemoCreator, index: number): Promise<void> {
  const shortcode = `Demo-${creator.handle.replaceAll('.', '_')}-${index}`;
  const withoutFetching = { ...actor, config: { ...actor.config, isInstagramFetchEnabled: false } };
  await addInstagramPosts(withoutFetching, `instagram.com/${index % 2 === 0 ? 'reel' : 'p'}/${shortcode}`);

  const image = await storeArtwork(actor, null, creator, index);
  await executeSql(
    actor.db,
    `UPDATE instagram_previews SET status = 'ready', caption = $2, author_handle = $3, image_media_id = $4,
       requested_at = 'infinity', fetched_at = 'infinity'
     WHERE post_key = $1`,
    [shortcode, creator.captions[index], creator.instagramHandle, image.id],
  );
}

export async function seedCreator(context: AppContext, creator: DemoCreator): Promise<UserContext> {
  const { token } = await signIn(context.db, getDemoEmail(creator.handle));
  const { accountId } = await loadSession(context.db, token);
  const user = await createUser(context, accountId, creator);
  const actor = { ...context, viewerId: user.id };
  await updateUser(actor, { bio: creator.bio, hashtags: creator.hashtags });

  for (const [index, caption] of creator.captions.entries()) {
    if (creator.instagramHandle && index % 4 !== 3) await addInstagramSample(actor, creator, index);
    else
      await addUploadedSample(actor, {
        url: (await storeArtwork(actor, user.id, creator, index)).url,
        caption,
      });
  }
  return actor;
}
