import { supportRoutes } from '@crewfolk/contract/support';
import { beforeEach, expect, test } from 'vitest';
import { createEvent, createListing } from '../support/catalog';
import { listMessages } from '../support/chat';
import { listOwnSamples, pastePosts } from '../support/samples';
import { sendSupportMessage } from '../support/support';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let owner;

beforeEach(async () => {
  owner = await server.createUser();
});

async function createSample(user) {
  await pastePosts(user, ['Removed0001']);
  return (await listOwnSamples(user))[0];
}

const removeContent = (functionName, { id }) => server.queryRows(`SELECT ${functionName}($1)`, [id]);
const listSupportMessages = async () => listMessages(owner, (await owner.call(supportRoutes.openThread)).id);

test.each([
  ['remove_listing', createListing, 'We removed your listing “Drummer for a music video”.'],
  ['remove_event', createEvent, 'We removed your event “Rooftop jam”.'],
  ['remove_work_sample', createSample, 'We removed your work sample.'],
])('%s sends the owner a message from support', async (functionName, createContent, text) => {
  await removeContent(functionName, await createContent(owner));
  expect(await listSupportMessages()).toMatchObject([
    { senderId: null, body: expect.stringContaining(text) },
  ]);
});

test('remove_profile_field sends the owner a message from support', async () => {
  await server.queryRows(`SELECT remove_profile_field($1, 'bio')`, [owner.handle]);
  expect(await listSupportMessages()).toMatchObject([
    { body: expect.stringContaining('We removed your bio.') },
  ]);
});

test('a repeated remove_event sends no second message', async () => {
  const event = await createEvent(owner);
  await removeContent('remove_event', event);
  await removeContent('remove_event', event);
  expect(await listSupportMessages()).toHaveLength(1);
});

test("a removal leaves the owner's ticket waiting", async () => {
  await sendSupportMessage(owner, 'Question');
  await removeContent('remove_listing', await createListing(owner));
  expect(await server.queryRows('SELECT messages FROM waiting_tickets')).toEqual([{ messages: 'Question' }]);
});
