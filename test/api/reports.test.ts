import { randomUUID } from 'node:crypto';
import { link, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { accountRoutes } from '@crewfolk/contract/account';
import { chatRoutes } from '@crewfolk/contract/chat';
import { blockRoutes, connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import { notificationRoutes } from '@crewfolk/contract/notifications';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { sampleRoutes } from '@crewfolk/contract/samples';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { connectUsers, getDobForAge } from '../support/apiClient';
import { createEvent, createListing, sendEnquiry } from '../support/catalog';
import { createPdf, sendAttachment, sendChatMessage } from '../support/chat';
import { createGroup } from '../support/groups';
import { runJob } from '../support/retention';
import { sendReport } from '../support/support';
import { setUpServer } from '../support/testServer';

vi.mock('node:fs/promises', { spy: true });

const NOT_FOUND = { status: 404, code: 'not_found' };

const server = setUpServer();
let reporter;
let author;

beforeEach(async () => {
  [reporter, author] = await server.createUsers(2, { bio: 'Original bio' });
});

const listReports = () => server.queryRows('SELECT * FROM open_reports WHERE reported = $1', [author.handle]);
const getSnapshot = async () => JSON.parse((await listReports())[0].snapshot);
const blockUser = (blocker, { id }) => blocker.call(blockRoutes.block, { id });
const sendDirectMessage = async (fields) =>
  sendChatMessage(author, await connectUsers(author, reporter), fields);
const sendGroupMessage = ({ threadId }) => sendChatMessage(author, threadId);

/** Reads the report's only file after the clean-up has deleted whatever is unused. */
async function readEvidence() {
  await server.queryRows(`UPDATE media SET created_at = now() - interval '8 days'`);
  await runJob(server, 'delete_expired_data');
  const [{ files }] = await listReports();
  return readFile(join(server.context.config.mediaDirectory, files.split(': ')[1]));
}

test("a report's copy of an attachment is not served", async () => {
  const message = await sendAttachment(author, await connectUsers(author, reporter));
  await sendReport(reporter, 'message', message);
  const [copy] = await server.queryRows('SELECT media_id FROM report_files WHERE report_id = $1', [
    (await listReports())[0].id,
  ]);
  expect((await server.anonymous.downloadFile(`/media/${copy.media_id}`)).status).toBe(404);
});

describe('a report keeps', () => {
  test('its reason and trimmed details', async () => {
    await sendReport(reporter, 'user', author, { reason: 'harassment', details: ' Keeps asking\r\n' });
    expect(await listReports()).toMatchObject([
      { reporter: reporter.handle, reason: 'harassment', details: 'Keeps asking' },
    ]);
  });

  test('a profile as it was before an edit', async () => {
    await sendReport(reporter, 'user', author);
    await author.call(profileRoutes.updateMe, { bio: 'Edited bio' });
    expect(await getSnapshot()).toMatchObject({ bio: 'Original bio' });
  });

  test('a work sample that its owner removes', async () => {
    const sample = await author.call(sampleRoutes.addUpload, await author.uploadFile(createPdf(300)));
    await sendReport(reporter, 'user', author);
    await author.call(sampleRoutes.remove, { id: sample.id });
    expect(await readEvidence()).toEqual(createPdf(300));
  });

  test('a file on a file system without hard links', async () => {
    await author.call(sampleRoutes.addUpload, await author.uploadFile(createPdf(300)));
    vi.mocked(link).mockRejectedValueOnce(Object.assign(new Error('link failed'), { code: 'ENOTSUP' }));
    await sendReport(reporter, 'user', author);
    expect(await readEvidence()).toEqual(createPdf(300));
  });

  test('the note on a request, even one hidden from a reporter under 18', async () => {
    const minor = await server.createUser({ dob: getDobForAge(15) });
    await author.call(connectionRoutes.request, { id: minor.id, note: 'Where do you live?' });
    await sendReport(minor, 'user', author);
    await blockUser(minor, author);
    expect(await getSnapshot()).toMatchObject({ request_note: 'Where do you live?' });
  });

  test('the note on a waiting enquiry', async () => {
    await sendEnquiry(author, await createListing(reporter), 'Pay me first');
    await sendReport(reporter, 'user', author);
    expect(await getSnapshot()).toMatchObject({ enquiry_notes: ['Pay me first'] });
  });

  test('no note that was sent to someone else', async () => {
    await author.call(connectionRoutes.request, { id: (await server.createUser()).id, note: 'Private' });
    await sendReport(reporter, 'user', author);
    expect(await getSnapshot()).not.toHaveProperty('request_note');
  });

  test('the text of a message that its sender deletes', async () => {
    const message = await sendDirectMessage({ body: 'A threat' });
    await sendReport(reporter, 'message', message);
    await author.call(chatRoutes.deleteMessage, { id: message.id });
    expect(await getSnapshot()).toMatchObject({ body: 'A threat' });
  });

  test('the file of a message that its sender deletes', async () => {
    const message = await sendAttachment(author, await connectUsers(author, reporter), {
      content: createPdf(200),
    });
    await sendReport(reporter, 'message', message);
    await author.call(chatRoutes.deleteMessage, { id: message.id });
    expect(await readEvidence()).toEqual(createPdf(200));
  });
});

describe.each([
  ['listing', createListing],
  ['event', createEvent],
])('a reported %s', (targetType, createTarget) => {
  test('is copied', async () => {
    await sendReport(reporter, targetType, await createTarget(author, { title: 'Easy money' }));
    expect(await getSnapshot()).toMatchObject({ title: 'Easy money' });
  });

  test("may predate the reporter's block", async () => {
    const target = await createTarget(author);
    await blockUser(reporter, author);
    await sendReport(reporter, targetType, target);
    expect(await listReports()).toHaveLength(1);
  });

  test("cannot be newer than the reporter's block", async () => {
    await blockUser(reporter, author);
    await expect(sendReport(reporter, targetType, await createTarget(author))).rejects.toMatchObject(
      NOT_FOUND,
    );
  });
});

describe.each([
  ['blocks the reporter', () => blockUser(author, reporter)],
  ['asks for deletion', () => author.call(accountRoutes.requestDeletion)],
])('after the author %s', (_description, hideAuthor) => {
  test('their message can still be reported', async () => {
    const message = await sendDirectMessage();
    await hideAuthor();
    await sendReport(reporter, 'message', message);
    expect(await listReports()).toHaveLength(1);
  });

  test('their profile is not found', async () => {
    await hideAuthor();
    await expect(sendReport(reporter, 'user', author)).rejects.toMatchObject(NOT_FOUND);
  });
});

test('a profile can be reported after blocking it', async () => {
  await blockUser(reporter, author);
  await sendReport(reporter, 'user', author);
  expect(await listReports()).toHaveLength(1);
});

test("a message in someone else's thread is not found", async () => {
  const message = await sendGroupMessage(await createGroup(author));
  await expect(sendReport(reporter, 'message', message)).rejects.toMatchObject(NOT_FOUND);
});

test('a group message sent after a block is not found', async () => {
  const group = await createGroup(author, [reporter]);
  await blockUser(reporter, author);
  await expect(sendReport(reporter, 'message', await sendGroupMessage(group))).rejects.toMatchObject(
    NOT_FOUND,
  );
});

test.each(['user', 'message', 'listing', 'event'])('an unknown %s is not found', async (targetType) => {
  await expect(sendReport(reporter, targetType, { id: randomUUID() })).rejects.toMatchObject(NOT_FOUND);
});

test('users cannot report themselves', async () => {
  await expect(sendReport(author, 'user', author)).rejects.toMatchObject({ status: 422 });
});

test.each([
  [{ reason: undefined }, 'A reason is required.'],
  [{ details: 'a\0b' }, "Your description contains a character that can't be saved."],
])('%j is refused with its cause', async (fields, message) => {
  await expect(sendReport(reporter, 'user', author, fields)).rejects.toMatchObject({ status: 422, message });
});

test('concurrent retries store one report', async () => {
  await Promise.all([1, 2, 3].map(() => sendReport(reporter, 'user', author)));
  expect(await listReports()).toHaveLength(1);
});

test('changed content can be reported again', async () => {
  await sendReport(reporter, 'user', author);
  await author.call(profileRoutes.updateMe, { bio: 'Worse bio' });
  await sendReport(reporter, 'user', author);
  expect(await listReports()).toHaveLength(2);
});

test('the reported user is told nothing', async () => {
  const socket = await author.connectSocket();
  await sendReport(reporter, 'user', author);
  await server.queryRows(`SELECT resolve_report($1, 'No violation')`, [(await listReports())[0].id]);

  // This event follows any that the report raised.
  await (await server.createUser()).call(followRoutes.follow, { id: author.id });
  await expect.poll(() => socket.getEvents('notification:new')).toHaveLength(1);

  expect(JSON.stringify(socket.events)).not.toContain(reporter.id);
  expect(await author.listAll(notificationRoutes.list)).toMatchObject([{ type: 'follow' }]);
});
