import { signIn } from '@crewfolk/backend/auth/signIn';
import type { AppContext, UserContext } from '@crewfolk/backend/core/context';
import { queryRow } from '@crewfolk/backend/core/database';
import { loadSession } from '@crewfolk/backend/core/sessions';
import { storeImage, type StoredMedia } from '@crewfolk/backend/media/records';
import { createUser, updateUser } from '@crewfolk/backend/profiles/users';
import { addInstagramPosts } from '@crewfolk/backend/samples/instagramPosts';
import { addUploadedSample } from '@crewfolk/backend/samples/portfolio';
import type { Discipline } from '@crewfolk/contract/disciplines';
import type { NewUser } from '@crewfolk/contract/profiles';
import type { IdInput } from '@crewfolk/contract/route';
import { getDemoEmail } from './accounts';
import { renderArtwork, renderPortrait } from './artwork';

export interface DemoCreator extends NewUser {
  disciplines: [Discipline, ...Discipline[]];
  bio: string;
  hashtags: string[];
  captions: string[];
}

interface DemoPreview {
  caption?: string;
  authorHandle?: string | null;
  imageId: string;
  mentionedHandles?: string[];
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

/** The shortcode is invented, so its preview is never fetched or expired. Without `preview` it is a plain card. */
export async function addDemoPost(actor: UserContext, url: string, preview?: DemoPreview): Promise<string> {
  await addInstagramPosts({ ...actor, config: { ...actor.config, isInstagramFetchEnabled: false } }, url);
  const { id } = await queryRow<IdInput>(
    actor.db,
    `UPDATE instagram_previews p SET status = $3, failure = $4, caption = $5, author_handle = $6, image_media_id = $7,
       mentioned_handles = $8, requested_at = 'infinity', fetched_at = 'infinity'
     FROM work_samples s WHERE (s.user_id, s.post_key, s.post_url) = ($1, p.post_key, $2) RETURNING s.id`,
    [
      actor.viewerId,
      url,
      ...(preview ? ['ready', null] : ['unavailable', 'refused']),
      preview?.caption,
      preview?.authorHandle,
      preview?.imageId,
      preview?.mentionedHandles ?? [],
    ],
  );
  return id;
}

async function addInstagramSample(actor: UserContext, creator: DemoCreator, index: number): Promise<void> {
  const shortcode = `Demo-${creator.handle.replaceAll('.', '_').slice(0, 20)}-${index}`;
  await addDemoPost(actor, `https://www.instagram.com/${index % 2 === 0 ? 'reel' : 'p'}/${shortcode}/`, {
    caption: creator.captions[index],
    authorHandle: creator.instagramHandle,
    imageId: (await storeArtwork(actor, null, creator, index)).id,
  });
}

export async function seedCreator(context: AppContext, creator: DemoCreator): Promise<UserContext> {
  const { token } = await signIn(context.db, getDemoEmail(creator.handle));
  const { accountId } = await loadSession(context.db, token);
  const user = await createUser(context, accountId, creator);
  const actor = { ...context, viewerId: user.id };
  const avatar = creator.instagramHandle
    ? await storeImage(
        context,
        { ownerId: user.id, name: 'avatar.jpg' },
        await renderPortrait(creator.handle),
      )
    : null;
  await updateUser(actor, { bio: creator.bio, avatarUrl: avatar?.url ?? null });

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
