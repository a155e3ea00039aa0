import { DISCIPLINE_LABELS } from '@crewfolk/contract/disciplines';
import { buildProfileUrl } from '@crewfolk/contract/instagram/links';
import type { PublicProfile } from '@crewfolk/contract/people';
import { getSampleKindLabel, getSampleTitle } from '@crewfolk/contract/sampleLabels';
import { APP_SCHEME } from '@crewfolk/contract/web';
import { Eta } from 'eta';
import { queryOptionalRow, type Queryable } from '../core/database';
import type { RequestContext } from '../core/routes';
import { PUBLIC_PROFILE_COLUMNS } from '../people/columns';
import { listSamples } from '../samples/queries';
import { listEnclosingPlaces } from '../search/lexicon/cityField';
import { PAGE_TEMPLATE } from './pageTemplate';

const eta = new Eta();
const pageTemplate = eta.compile(PAGE_TEMPLATE);

/** Only the gazetteer's cities are named, because the field's own words may hold a neighbourhood. */
function formatSummary({ disciplines, city }: PublicProfile): string {
  const cities = listEnclosingPlaces(city).filter(({ type }) => type === 'city');
  return [
    disciplines.map((discipline) => DISCIPLINE_LABELS[discipline]).join(', '),
    ...cities.map(({ name }) => name),
  ].join(' · ');
}

/** Returns `null` alike for an unknown handle and for a profile that is not on the web. */
async function findProfileView(db: Queryable, handle: string): Promise<object | null> {
  const profile = await queryOptionalRow<PublicProfile>(
    db,
    `SELECT ${PUBLIC_PROFILE_COLUMNS} FROM users u
     WHERE u.handle = $1 AND u.is_active AND u.is_public AND NOT is_minor(u.dob)`,
    [handle],
  );
  if (!profile) return null;
  const { displayName, avatarUrl, bio, hashtags, instagramHandle, isInstagramConfirmed } = profile;
  const samples = await listSamples(db, profile.id);
  return {
    displayName,
    avatarUrl,
    bio,
    hashtags,
    initial: Array.from(displayName)[0],
    summary: formatSummary(profile),
    imageUrl: samples.find(({ imageUrl }) => imageUrl)?.thumbnailUrl ?? avatarUrl,
    instagram: instagramHandle && {
      handle: instagramHandle,
      url: buildProfileUrl(instagramHandle),
      isConfirmed: isInstagramConfirmed,
    },
    samples: samples.map((sample) => ({
      url: sample.url,
      thumbnailUrl: sample.thumbnailUrl,
      title: getSampleTitle(sample),
      kindLabel: getSampleKindLabel(sample),
    })),
  };
}

export async function sendProfilePage(
  { db, config, request, response }: RequestContext<'public'>,
  handle: string,
): Promise<void> {
  const profile = await findProfileView(db, handle);
  const page = eta.render(pageTemplate, {
    profile,
    handle,
    origin: `${request.protocol}://${request.host}`,
    appUrl: `${APP_SCHEME}:///@${handle}`,
    appStoreUrl: config.appStoreUrl,
    playStoreUrl: config.playStoreUrl,
  });
  // No cache may keep a page after its profile is hidden.
  response
    .status(profile ? 200 : 404)
    .set('Cache-Control', 'no-store')
    .type('html')
    .send(page);
}
