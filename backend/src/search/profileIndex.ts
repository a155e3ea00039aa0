import type { PublicProfile } from '@crewfolk/contract/people';
import { executeSql, queryRow, type Transaction } from '../core/database';
import { PUBLIC_PROFILE_COLUMNS } from '../people/columns';
import { listDocumentTerms } from './analyser/documents';
import { blankNegatedPhrases } from './analyser/negation';
import { buildTerm, removeHandleSeparators } from './analyser/terms';
import { listWords } from './analyser/tokens';
import { buildSearchName } from './nameFilter';

export interface IndexedProfile extends Omit<PublicProfile, 'id' | 'avatarUrl' | 'followerCount'> {
  postKeys: string[];
}

function listPrefixes(word: string): string[] {
  const letters = Array.from(word);
  return letters.map((_letter, index) => letters.slice(0, index + 1).join(''));
}

/** The terms that find a handle when it is unfinished or punctuated differently. */
function listInexactHandleTerms({ handle, instagramHandle }: IndexedProfile): string[] {
  const handles = instagramHandle ? [handle, instagramHandle] : [handle];
  const prefixes = handles.flatMap((ownHandle) => listPrefixes(ownHandle).slice(0, -1));
  const joinedHandles = handles
    .map(removeHandleSeparators)
    .filter((joinedHandle) => !handles.includes(joinedHandle));
  return [
    ...prefixes.map((prefix) => buildTerm('handlePrefix', prefix)),
    ...joinedHandles.map((joinedHandle) => buildTerm('joinedHandle', joinedHandle)),
  ];
}

export function listProfileTerms(profile: IndexedProfile): string[] {
  const { displayName, handle, instagramHandle, bio, postKeys } = profile;
  const nameWords = listWords(displayName);
  const terms = [
    ...listDocumentTerms({ ...profile, text: blankNegatedPhrases(bio), personName: displayName }),
    ...nameWords.map((word) => buildTerm('nameWord', word)),
    ...nameWords.flatMap(listPrefixes).map((prefix) => buildTerm('namePrefix', prefix)),
    ...listWords(`${handle} ${instagramHandle ?? ''}`.replace(/\d+/g, ' ')).map((word) =>
      buildTerm('word', word),
    ),
    buildTerm('handle', handle),
    ...listInexactHandleTerms(profile),
    ...postKeys.map((postKey) => buildTerm('instagramPost', postKey)),
  ];
  if (instagramHandle) terms.push(buildTerm('instagramHandle', instagramHandle));
  if (instagramHandle || postKeys.length > 0) terms.push(buildTerm('flag', 'instagram'));
  return [...new Set(terms)];
}

/** Rewrites the user's search terms. The caller must hold the user's row lock. */
export async function indexProfile(tx: Transaction, { userId }: { userId: string }): Promise<void> {
  const profile = await queryRow<IndexedProfile>(
    tx,
    `SELECT ${PUBLIC_PROFILE_COLUMNS},
       ARRAY(SELECT post_key FROM work_samples WHERE user_id = u.id AND post_key IS NOT NULL) AS "postKeys"
     FROM users u WHERE u.id = $1`,
    [userId],
  );
  await executeSql(
    tx,
    `WITH indexed AS (UPDATE users SET search_name = $3 WHERE id = $1 RETURNING profile_number)
     INSERT INTO profile_terms (profile_number, terms) SELECT profile_number, array_to_tsvector($2) FROM indexed
     ON CONFLICT (profile_number) DO UPDATE SET terms = excluded.terms`,
    [userId, listProfileTerms(profile), buildSearchName(profile)],
  );
}
