import type { SampleLink } from '@crewfolk/contract/instagram/posts';
import { collapseWhitespace, normalizeTypedText } from '@crewfolk/contract/text';
import type { AppContext } from '../core/context';
import { executeSql, queryOptionalRow } from '../core/database';
import type { Job } from '../core/jobs';
import { changeOwnProfile } from '../people/ownProfile';
import { getRemainingPauseMs } from './circuitBreaker';
import type { PageResult } from './fetcher';
import { parsePostLink } from './linkedPosts';
import { fetchPacedPage } from './pacedFetch';

export interface ProofPayload {
  userId: string;
  queueName: string;
}

interface Proof {
  instagramHandle: string;
  line: string;
  postUrl: string;
}

export const PROOF_FAILURE_MESSAGES = {
  gone: 'That post is private or deleted. Use a public post, or put the line in your bio and ask Support to check.',
  refused:
    "Instagram didn't let us read that post. Try again later, or put the line in your bio and ask Support to check.",
  paused:
    "We can't check posts at the moment. Try again later, or put the line in your bio and ask Support to check.",
  other_author: 'That post is from another account. Paste one that you posted yourself.',
  no_line: "That post's caption doesn't have your line. Add it, save the post and try again.",
};

export type ProofFailure = keyof typeof PROOF_FAILURE_MESSAGES;

const foldText = (text: string): string => collapseWhitespace(normalizeTypedText(text)).toLowerCase();

function findProofFailure({ instagramHandle, line }: Proof, page: PageResult | null): ProofFailure | null {
  if (!page) return 'paused';
  if (page.type !== 'post') return page.type === 'gone' ? 'gone' : 'refused';
  if (page.authorHandle !== instagramHandle) return page.authorHandle ? 'other_author' : 'refused';
  return foldText(page.fullCaption).includes(foldText(line)) ? null : 'no_line';
}

/** Returns `null` while fetching is off or paused. */
async function fetchProofPage(
  context: AppContext,
  link: SampleLink,
  queueName: string,
  signal: AbortSignal,
): Promise<PageResult | null> {
  if (!context.config.isInstagramFetchEnabled || (await getRemainingPauseMs(context.db)) > 0) return null;
  const { result } = await fetchPacedPage(context, link, queueName, signal);
  return result.type === 'resolved' ? fetchProofPage(context, result.link, queueName, signal) : result;
}

export const checkProofJob: Job<ProofPayload> = {
  name: 'check_instagram_proof',
  isOutbound: true,
  async run(context, { userId, queueName }, signal) {
    const proof = await queryOptionalRow<Proof>(
      context.db,
      `SELECT instagram_handle AS "instagramHandle", line, post_url AS "postUrl"
       FROM instagram_challenges WHERE user_id = $1 AND post_url IS NOT NULL`,
      [userId],
    );
    if (!proof) return;
    const page = await fetchProofPage(context, parsePostLink(proof.postUrl, 'text'), queueName, signal);
    signal.throwIfAborted();

    const failure = findProofFailure(proof, page);
    await changeOwnProfile({ ...context, viewerId: userId }, async (tx) => {
      // The user may have got another line, or sent another post, during the fetch.
      const currentCount = await executeSql(
        tx,
        'UPDATE instagram_challenges SET post_url = NULL, failure = $4 WHERE (user_id, line, post_url) = ($1, $2, $3)',
        [userId, proof.line, proof.postUrl, failure],
      );
      if (currentCount > 0 && !failure) await executeSql(tx, 'SELECT grant_instagram_handle($1)', [userId]);
    });
  },
};
