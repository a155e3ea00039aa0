// The card of a person, as search, shortlists and requests show it.
import type { PersonCard, PublicProfile } from '@crewfolk/contract/people';
import type { CardSample, SampleKind, SampleThumbnail, SampleType } from '@crewfolk/contract/samples';
import type { UserContext } from '../../core/context';
import { INSTAGRAM_IS_DISPUTED } from '../../instagram/handleClaims';
import { refreshStalePreviews } from '../../instagram/previewQueue';
import { CARD_PROFILE_COLUMNS } from '../../people/columns';
import { buildCardSamplesQuery, convertToCardSample, type CardSampleRow } from '../../samples/cardSamples';
import { findCraft, isKindOf, type Craft } from '../lexicon/crafts';

export interface CardRow extends PublicProfile {
  craftIds: string[];
  isInstagramDisputed: boolean;
  samples: CardSampleRow[];
  sampleCount: number;
}

export type Card<Row> = Omit<Row, 'craftIds' | 'samples'> &
  Pick<PersonCard, 'craft' | 'samples' | 'thumbnail'>;

/** Selects the `CardRow` of the `users` row `u`. */
export const CARD_COLUMNS = `${CARD_PROFILE_COLUMNS}, u.craft_ids AS "craftIds",
  ${INSTAGRAM_IS_DISPUTED} AS "isInstagramDisputed",
  ARRAY(${buildCardSamplesQuery('SELECT * FROM work_samples WHERE user_id = u.id ORDER BY position LIMIT 3')}) AS samples,
  (SELECT count(*) FROM work_samples WHERE user_id = u.id) AS "sampleCount"`;

const SAMPLE_KINDS: Record<SampleType, SampleKind> = {
  image: 'image',
  video: 'video',
  audio: 'file',
  file: 'file',
  post: 'instagram_link',
  reel: 'instagram_link',
};

export function listThumbnails(samples: CardSample[]): SampleThumbnail[] {
  return samples.flatMap(({ type, imageUrl, thumbHash }) =>
    imageUrl ? { kind: SAMPLE_KINDS[type], url: imageUrl, thumbHash } : [],
  );
}

function buildCard<Row extends CardRow>(
  { craftIds, samples: sampleRows, ...fields }: Row,
  soughtCrafts: Craft[],
): Card<Row> {
  const crafts = craftIds.flatMap((id) => findCraft(id) ?? []);
  const craft = crafts.find((own) => soughtCrafts.some((sought) => isKindOf(own, sought))) ?? crafts[0];
  const samples = sampleRows.map(convertToCardSample);
  return Object.assign(fields, {
    craft: craft ? { label: craft.label, plural: craft.plural } : null,
    samples,
    thumbnail: listThumbnails(samples)[0] ?? null,
  });
}

/** Completes the rows, naming a craft among `soughtCrafts` where it can, and refreshes the stale previews that they show. */
export async function buildCards<Row extends CardRow>(
  context: UserContext,
  rows: Row[],
  soughtCrafts: Craft[] = [],
): Promise<Card<Row>[]> {
  await refreshStalePreviews(
    context,
    rows.flatMap(({ samples }) => samples.flatMap(({ stalePostKey }) => stalePostKey ?? [])),
  );
  return rows.map((row) => buildCard(row, soughtCrafts));
}
