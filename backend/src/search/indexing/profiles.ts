import type { PublicProfile } from '@crewfolk/contract/people';
import { executeSql, queryRow, type Transaction } from '../../core/database';
import { findCraft, isKindOf, type Craft } from '../lexicon/crafts';
import { buildSearchName } from '../nameFilter';
import { buildTerm, buildTerms, removeHandleSeparators } from '../terms';
import { getConsonantKey, getPhoneticKey } from '../text/phonetics';
import { listWords, tokenizeText } from '../text/tokens';
import { listCraftEvidence } from './craftEvidence';
import { listDocumentTerms, type SearchDocument } from './documents';
import { removeNegatedTokens } from './negation';
import { ANALYSER_VERSION, type SearchIndex } from './reindex';

type ProfileText = Pick<PublicProfile, 'displayName' | 'bio' | 'disciplines' | 'hashtags' | 'city'>;

export interface IndexedProfile extends ProfileText, Pick<PublicProfile, 'handle' | 'instagramHandle'> {
  isInstagramConfirmed?: boolean;
  postKeys: string[];
}

function buildDocument({ displayName, bio, disciplines, hashtags, city }: ProfileText): SearchDocument {
  const tokens = removeNegatedTokens(tokenizeText(bio));
  return { tokens, nameTokens: tokenizeText(displayName), disciplines, hashtags, city };
}

/** Returns the narrowest crafts that the person practises, in the order in which they wrote them. */
export function listOwnCrafts(profile: ProfileText): Craft[] {
  const written = listCraftEvidence(buildDocument(profile), profile.disciplines)
    .filter(({ isPractised }) => isPractised)
    .map(({ craft }) => craft);
  const crafts =
    written.length > 0 ? [...new Set(written)] : profile.disciplines.flatMap((id) => findCraft(id) ?? []);
  return crafts.filter((craft) => !crafts.some((other) => other !== craft && isKindOf(other, craft)));
}

function listPrefixes(word: string): string[] {
  const letters = Array.from(word);
  return letters.map((_letter, index) => letters.slice(0, index + 1).join(''));
}

function listNameTerms(displayName: string): string[] {
  const words = listWords(displayName);
  const phoneticKeys = words.map(getPhoneticKey).filter(Boolean);
  return [
    ...buildTerms('nameWord', words),
    ...buildTerms('namePrefix', words.flatMap(listPrefixes)),
    ...buildTerms('nameSound', phoneticKeys),
    ...buildTerms('nameConsonants', phoneticKeys.map(getConsonantKey)),
  ];
}

/** Includes the terms that find a handle when it is unfinished or punctuated differently. */
function listHandleTerms({ handle, instagramHandle }: IndexedProfile): string[] {
  const handles = instagramHandle ? [handle, instagramHandle] : [handle];
  const prefixes = handles.flatMap((ownHandle) => listPrefixes(ownHandle).slice(0, -1));
  const joinedHandles = handles
    .map(removeHandleSeparators)
    .filter((joinedHandle) => !handles.includes(joinedHandle));
  return [
    buildTerm('handle', handle),
    ...buildTerms('instagramHandle', handles.slice(1)),
    ...buildTerms('handlePrefix', prefixes),
    ...buildTerms('joinedHandle', joinedHandles),
    ...buildTerms('word', listWords(handles.join(' ').replace(/\d+/g, ' '))),
  ];
}

export function listProfileTerms(profile: IndexedProfile): string[] {
  const { displayName, instagramHandle, postKeys } = profile;
  const terms = [
    ...listDocumentTerms(buildDocument(profile)),
    ...listNameTerms(displayName),
    ...listHandleTerms(profile),
    ...buildTerms('instagramPost', postKeys),
  ];
  if (instagramHandle || postKeys.length > 0) terms.push(buildTerm('flag', 'instagram'));
  if (profile.isInstagramConfirmed) terms.push(buildTerm('flag', 'confirmed'));
  return [...new Set(terms)];
}

/** Rewrites the user's search terms. The caller must hold the user's row lock. */
export async function indexProfile(tx: Transaction, userId: string): Promise<void> {
  const profile = await queryRow<IndexedProfile>(
    tx,
    `SELECT handle, display_name AS "displayName", bio, disciplines, hashtags, city,
       instagram_handle AS "instagramHandle", instagram_confirmed_at IS NOT NULL AS "isInstagramConfirmed",
       ARRAY(SELECT post_key FROM work_samples WHERE user_id = $1 AND post_key IS NOT NULL) AS "postKeys"
     FROM users WHERE id = $1`,
    [userId],
  );
  await executeSql(
    tx,
    `WITH updated AS (
       UPDATE users SET search_name = $3, craft_ids = $5 WHERE id = $1 AND (search_name, craft_ids) <> ($3, $5))
     INSERT INTO profile_terms (profile_number, terms, analyser_version)
     SELECT profile_number, array_to_tsvector($2), $4 FROM users WHERE id = $1
     ON CONFLICT (profile_number) DO UPDATE SET terms = excluded.terms, analyser_version = $4`,
    [
      userId,
      listProfileTerms(profile),
      buildSearchName(profile),
      ANALYSER_VERSION,
      listOwnCrafts(profile).map(({ id }) => id),
    ],
  );
}

export const PROFILE_INDEX: SearchIndex = {
  termsTable: 'profile_terms',
  sourceTable: 'users',
  keyColumn: 'profile_number',
  indexRow: indexProfile,
};
