import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getIncomingDirectory } from '@crewfolk/backend/media/storage';
import { authRoutes } from '@crewfolk/contract/auth';
import { parseMediaId } from '@crewfolk/contract/media';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { sampleRoutes } from '@crewfolk/contract/samples';
import { expect, test } from 'vitest';
import { createPdf } from '../support/chat';
import { runJob, searchMediaFiles, searchTables } from '../support/retention';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const runCleanup = () => runJob(server, 'delete_expired_data');
const backdateRows = (table, age) =>
  server.queryRows(`UPDATE ${table} SET created_at = now() - $1::interval`, [age]);

test('only expired sign-in codes are deleted', async () => {
  await server.anonymous.call(authRoutes.requestCode, { email: 'expired@example.test' });
  await server.queryRows('UPDATE sign_in_codes SET expires_at = now()');
  await server.anonymous.call(authRoutes.requestCode, { email: 'valid@example.test' });
  await runCleanup();
  expect(await server.queryRows('SELECT expires_at > now() AS is_valid FROM sign_in_codes')).toEqual([
    { is_valid: true },
  ]);
});

test('only expired sessions are deleted', async () => {
  await server.createSession();
  await server.queryRows('UPDATE sessions SET expires_at = now()');
  await server.createSession();
  await runCleanup();
  expect(await server.queryRows('SELECT expires_at > now() AS is_valid FROM sessions')).toEqual([
    { is_valid: true },
  ]);
});

test('an account without a profile is deleted after a day', async () => {
  const { email } = await server.createSession();
  await backdateRows('accounts', '25 hours');
  await runCleanup();
  expect(await searchTables(server, [email])).toEqual([]);
});

test('a new account can still finish onboarding', async () => {
  const session = await server.createSession();
  await runCleanup();
  expect(await session.createProfile({ handle: 'newcomer' })).toMatchObject({ handle: 'newcomer' });
});

test('an old account with a profile is kept', async () => {
  const user = await server.createUser();
  await backdateRows('accounts', '25 hours');
  await runCleanup();
  expect(await user.call(profileRoutes.getMe)).toMatchObject({ id: user.id });
});

test('an upload that nothing uses is deleted after a week', async () => {
  const { url } = await (await server.createUser()).uploadFile(createPdf());
  await backdateRows('media', '8 days');
  await runCleanup();
  expect(await searchMediaFiles(server, [parseMediaId(url)])).toEqual([]);
});

test('a recent upload is kept before its first use', async () => {
  const user = await server.createUser();
  const { url } = await user.uploadFile(createPdf());
  await backdateRows('media', '6 days');
  await runCleanup();
  expect((await user.downloadFile(url)).status).toBe(200);
});

test('an old upload that a sample uses is kept', async () => {
  const user = await server.createUser();
  const { url } = await user.uploadFile(createPdf());
  await user.call(sampleRoutes.addUpload, { url });
  await backdateRows('media', '8 days');
  await runCleanup();
  expect((await user.downloadFile(url)).status).toBe(200);
});

test('only stale partial uploads are deleted', async () => {
  const directory = getIncomingDirectory(server.context.config);
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, 'recent'), '');
  await writeFile(join(directory, 'stale'), '');
  await utimes(join(directory, 'stale'), 0, 0);
  await runCleanup();
  expect(await readdir(directory)).toEqual(['recent']);
});
