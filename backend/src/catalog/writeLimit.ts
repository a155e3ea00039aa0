import type { UserContext } from '../core/context';
import { consumeRateLimit } from '../core/rateLimits';

/** Edits count too, because each rewrites search terms and can alert an event's attendees. */
export async function consumeWriteLimit({ rateLimiters, viewerId }: UserContext): Promise<void> {
  await consumeRateLimit(
    rateLimiters.catalogWrites,
    viewerId,
    'You have posted or edited a lot of listings and events.',
  );
}
