import { ApiError } from '@crewfolk/contract/errors';
import type { Idea, IdeaInput, NewIdea } from '@crewfolk/contract/ideas';
import type { IdInput, Page, PageInput } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import { executeSql, queryOptionalRow, type Transaction } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { insertRecordOnce } from '../core/idempotency';
import { publishEvent, type Topic } from '../core/topics';
import { buildPersonJsonSql, PERSON_SUMMARY_COLUMNS } from '../people/columns';
import { buildNotBlockedSql } from '../people/visibility';
import { assertOwner, changeGroup, loadGroup } from './access';
import { queryRankedPage } from './rankedPages';
import { emitToMembers, getGroupOrderingKey, type Audience } from './topics';

const IDEA_COLUMNS = `id, group_id AS "groupId", author_id AS "authorId", text, is_pinned AS pinned,
  created_at AS "createdAt", ${buildPersonJsonSql(PERSON_SUMMARY_COLUMNS, 'author_id')} AS author`;

/** Matches the ideas of the group `$2` that the viewer `$1` can see. */
const IS_VISIBLE_IDEA = `group_id = $2 AND ${buildNotBlockedSql('$1', 'author_id')}`;

export const ideasChangedTopic: Topic<Audience> = {
  name: 'ideas_changed',
  getOrderingKey: getGroupOrderingKey,
  deliver: (context, audience) =>
    emitToMembers(context, audience, 'ideas:changed', { groupId: audience.groupId }),
};

function publishIdeaChange(tx: Transaction, { groupId, authorId }: Audience): Promise<void> {
  return publishEvent(tx, ideasChangedTopic, { groupId, authorId });
}

async function loadIdea(tx: Transaction, viewerId: string, { id, ideaId }: IdeaInput): Promise<Idea> {
  const sql = `SELECT ${IDEA_COLUMNS} FROM ideas WHERE ${IS_VISIBLE_IDEA} AND id = $3`;
  const idea = await queryOptionalRow<Idea>(tx, sql, [viewerId, id, ideaId]);
  if (!idea) throw createNotFoundError('idea');
  return idea;
}

export async function listIdeas(
  { db, viewerId }: UserContext,
  { id, cursor }: IdInput & PageInput,
): Promise<Page<Idea>> {
  await loadGroup(db, viewerId, id);
  return queryRankedPage(
    db,
    {
      table: 'ideas',
      rankColumns: ['section'],
      columns: IDEA_COLUMNS,
      condition: IS_VISIBLE_IDEA,
      values: [viewerId, id],
    },
    cursor,
  );
}

export function createIdea(context: UserContext, { id: groupId, text, clientId }: NewIdea): Promise<Idea> {
  const { viewerId } = context;
  const key = { userId: viewerId, scope: `idea:${groupId}`, clientId };
  return changeGroup(context, groupId, async (tx) => {
    const ideaId = await insertRecordOnce(tx, key, async (id) => {
      const sql = 'INSERT INTO ideas (id, author_id, group_id, text) VALUES ($1, $2, $3, $4)';
      await executeSql(tx, sql, [id, viewerId, groupId, text]);
      await publishIdeaChange(tx, { groupId, authorId: viewerId });
    });
    return loadIdea(tx, viewerId, { id: groupId, ideaId });
  });
}

export function updateIdea(context: UserContext, input: IdeaInput & Pick<Idea, 'text'>): Promise<Idea> {
  return changeGroup(context, input.id, async (tx) => {
    const idea = await loadIdea(tx, context.viewerId, input);
    if (idea.authorId !== context.viewerId)
      throw new ApiError(403, 'forbidden', 'Only its author can edit an idea.');
    await executeSql(tx, 'UPDATE ideas SET text = $2 WHERE id = $1', [idea.id, input.text]);
    await publishIdeaChange(tx, idea);
    return { ...idea, text: input.text };
  });
}

export function setIdeaPinned(context: UserContext, input: IdeaInput & Pick<Idea, 'pinned'>): Promise<Idea> {
  return changeGroup(context, input.id, async (tx, group) => {
    assertOwner(group, context.viewerId, 'pin ideas');
    const idea = await loadIdea(tx, context.viewerId, input);
    await executeSql(tx, 'UPDATE ideas SET is_pinned = $2 WHERE id = $1', [idea.id, input.pinned]);
    await publishIdeaChange(tx, idea);
    return { ...idea, pinned: input.pinned };
  });
}

export function deleteIdea(context: UserContext, input: IdeaInput): Promise<void> {
  const { viewerId } = context;
  return changeGroup(context, input.id, async (tx, group) => {
    const idea = await loadIdea(tx, viewerId, input);
    if (idea.authorId !== viewerId) assertOwner(group, viewerId, "delete someone else's idea");
    await executeSql(tx, 'DELETE FROM ideas WHERE id = $1', [idea.id]);
    await publishIdeaChange(tx, idea);
  });
}
