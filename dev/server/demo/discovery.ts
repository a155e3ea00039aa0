import { executeSql } from '@crewfolk/backend/core/database';
import { startConfirmation } from '@crewfolk/backend/instagram/confirmation';
import { storeImage } from '@crewfolk/backend/media/records';
import { updateUser } from '@crewfolk/backend/profiles/users';
import { updateSample } from '@crewfolk/backend/samples/portfolio';
import { addPerson } from '@crewfolk/backend/shortlists/people';
import { createShortlist } from '@crewfolk/backend/shortlists/shortlists';
import { DEMO_REEL_URL } from '../../devRoutes';
import type { GetActor } from './accounts';
import { renderArtwork } from './artwork';
import { addDemoPost } from './profiles';

const CONFIRMED_HANDLES = [
  'meera',
  'advait.frames',
  'vikram.dop',
  'farah.grades',
  'sagar.rolls',
  'nisha_on_drums',
];
const PLAIN_POST_TITLES = ['Night drive, one take', 'Monsoon ad', 'Showreel 2026'];
const SHORTLIST_NOTES = {
  'advait.frames': 'Free 12 to 14 Feb, has own kit',
  'vikram.dop': null,
  'farah.grades': 'Best night grades',
  meera: null,
  bboy_yash: null,
};

async function seedCreditedReel(getActor: GetActor): Promise<void> {
  const image = await storeImage(
    getActor('meera'),
    { ownerId: null, name: 'reel.jpg' },
    await renderArtwork('dancer', 'cypher'),
  );
  for (const handle of ['meera', 'bboy_yash']) {
    await addDemoPost(getActor(handle), DEMO_REEL_URL, {
      caption: 'Rooftop cypher, one take',
      authorHandle: 'meera.tatkaar.x108',
      imageId: image.id,
      mentionedHandles: ['advait.tstop.2point3', 'zoya.rail.pinned62', 'ira.matchcut.r0ll8'],
    });
  }
}

/** Confirmed and disputed handles, a reel with credits, plain cards and a shortlist. */
export async function seedDiscovery(getActor: GetActor): Promise<void> {
  for (const actor of CONFIRMED_HANDLES.map(getActor)) {
    await startConfirmation(actor);
    await executeSql(actor.db, 'SELECT grant_instagram_handle($1)', [actor.viewerId]);
  }
  await updateUser(getActor('ishani.light'), { instagramHandle: 'rhea.rolls.take47' });
  await updateUser(getActor('meera'), { isPublic: true });
  await seedCreditedReel(getActor);

  const editor = getActor('kevin.cuts');
  for (const [index, caption] of PLAIN_POST_TITLES.entries()) {
    const id = await addDemoPost(editor, `https://www.instagram.com/reel/Demo-plain-${index}/`);
    await updateSample(editor, id, { caption });
    await executeSql(editor.db, 'UPDATE work_samples SET position = $2 WHERE id = $1', [
      id,
      index - PLAIN_POST_TITLES.length,
    ]);
  }

  const rhea = getActor('rhea');
  const { id } = await createShortlist(rhea, { name: 'Monsoon video' });
  for (const [handle, note] of Object.entries(SHORTLIST_NOTES))
    await addPerson(rhea, { id, userId: getActor(handle).viewerId, note });
}
