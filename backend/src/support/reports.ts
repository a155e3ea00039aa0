import { copyFile, link } from 'node:fs/promises';
import type { NewReport } from '@crewfolk/contract/support';
import { secondsInHour } from 'date-fns/constants';
import type { AppContext, UserContext } from '../core/context';
import { executeSql } from '../core/database';
import { enforceRateLimit, type RateLimit } from '../core/rateLimits';
import { ignoreMissingFile } from '../media/missingFiles';
import { storeMedia } from '../media/records';
import { getMediaPath } from '../media/storage';
import { loadReportTarget, type ReportFile, type ReportTarget } from './reportTargets';

const REPORT_LIMIT: RateLimit = {
  name: 'reports',
  points: 100,
  durationSeconds: secondsInHour,
  store: 'memory',
  reason: 'You have sent a lot of reports.',
};

/** A hard link takes no disk space however many people report a profile, but some file systems have none. */
function linkOrCopyFile(sourcePath: string, targetPath: string): Promise<void> {
  return link(sourcePath, targetPath).catch(() => copyFile(sourcePath, targetPath));
}

/** Gives each file a second media id, so the original and its URL can be removed while the evidence stays. */
async function copyFiles(context: AppContext, files: ReportTarget['files']): Promise<ReportFile[]> {
  const copies: ReportFile[] = [];
  for (const { mediaId, label, name, mime } of files) {
    const copy = await storeMedia(context, { ownerId: null, name }, async (targetPath) => {
      await linkOrCopyFile(getMediaPath(context.config, mediaId), targetPath);
      return { mime };
    }).catch(ignoreMissingFile);
    if (copy) copies.push({ mediaId: copy.id, label });
  }
  return copies;
}

/** Stores a report with a copy of its target. It publishes no event, so the reported user cannot notice it. */
export async function createReport(context: UserContext, report: NewReport): Promise<void> {
  const { db, viewerId } = context;
  const { targetType, targetId, reason, details } = report;
  await enforceRateLimit(context, REPORT_LIMIT, viewerId);

  const { authorId, snapshot, files } = await loadReportTarget(context, report);
  const copies = await copyFiles(context, files);
  const copyIds = copies.map(({ mediaId }) => mediaId);
  const labels = copies.map(({ label }) => label);
  await executeSql(
    db,
    `WITH report AS (
       INSERT INTO reports (reporter_id, reported_user_id, target_type, target_id, reason, details, snapshot)
       VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING RETURNING id
     )
     INSERT INTO report_files (report_id, media_id, label) SELECT * FROM report, unnest($8::uuid[], $9::text[])`,
    [viewerId, authorId, targetType, targetId, reason, details, JSON.stringify(snapshot), copyIds, labels],
  );
  // A repeated report inserts nothing, which leaves its copies unused.
  await executeSql(db, 'SELECT delete_media_if_unused(unnest($1::uuid[]))', [copyIds]);
}
