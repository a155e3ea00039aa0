import { once } from 'node:events';
import { readdir, stat } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { chatRoutes } from '@crewfolk/contract/chat';
import { connectionRoutes } from '@crewfolk/contract/connections';
import { MAX_UPLOAD_BYTES } from '@crewfolk/contract/media';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { sampleRoutes } from '@crewfolk/contract/samples';
import { addDays } from 'date-fns';
import sharp from 'sharp';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { connectUsers } from '../support/apiClient';
import { createPdf, listMessages, sendAttachment, sendChatMessage } from '../support/chat';
import { createImage, readFixture, VIDEO_LATITUDE } from '../support/fixtures';
import { setUpServer } from '../support/testServer';

const IMAGES = [
  ['छत की फ़ोटो.jpg', await createImage({ format: 'jpeg' })],
  ['ملصق.png', await createImage({ format: 'png' })],
  ['ダンス💃.gif', await createImage({ format: 'gif' })],
  ['обложка.webp', await createImage({ format: 'webp' })],
];
const VIDEOS = [
  ['ஒத்திகை.mp4', readFixture('located.mp4')],
  ['排练.mov', readFixture('located.mov')],
];
const FILES_WITHOUT_LOCATION = [
  ...(await Promise.all(
    IMAGES.map(async ([name, content]) => [
      name,
      await sharp(content)
        .withExif({ IFD0: { Artist: 'Asha' } })
        .toBuffer(),
    ]),
  )),
  ['ஒத்திகை.mp4', readFixture('fast-start.mp4')],
];
const OTHER_FILES = [
  ['গান.mp3', readFixture('tone.mp3')],
  ['노래.m4a', readFixture('tone.m4a')],
  ['τύμπανα.wav', readFixture('tone.wav')],
  ['Café 100%.pdf', createPdf()],
  ['הערות.zip', readFixture('notes.zip')],
];

const server = setUpServer();
let sender;
let recipient;
let threadId;

beforeEach(async () => {
  [sender, recipient] = await server.createUsers(2);
  threadId = await connectUsers(sender, recipient);
});

/** Resolves with the attachment as the recipient sees it. */
async function deliverFile(options) {
  await sendAttachment(sender, threadId, options);
  return (await listMessages(recipient, threadId))[0].attachment;
}

const uploadAttachment = (content = createPdf()) => sender.uploadFile(content, 'file', { threadId });
const downloadBytes = async ({ url }) => Buffer.from(await (await recipient.downloadFile(url)).arrayBuffer());
const getStatus = async (url) => (await recipient.downloadFile(url)).status;

describe('content', () => {
  test.each([...FILES_WITHOUT_LOCATION, ...OTHER_FILES])(
    'the document %s arrives unchanged',
    async (name, content) => {
      const attachment = await deliverFile({ name, content, as: 'document' });
      expect([attachment.name, await downloadBytes(attachment)]).toEqual([name, content]);
    },
  );

  test.each(IMAGES)('the photo %s arrives without EXIF data', async (name, content) => {
    const { width, exif } = await sharp(await downloadBytes(await deliverFile({ name, content }))).metadata();
    expect({ width, exif }).toEqual({ width: 64, exif: undefined });
  });

  test.each(VIDEOS)('the video %s arrives without its location', async (name, content) => {
    const received = await downloadBytes(await deliverFile({ name, content }));
    expect([received.includes('avc1'), received.includes(VIDEO_LATITUDE)]).toEqual([true, false]);
  });

  test.each(OTHER_FILES)('%s also arrives when it is not sent as a document', async (name, content) => {
    expect(await downloadBytes(await deliverFile({ name, content }))).toEqual(content);
  });

  test('an image that the server cannot decode arrives as a document', async () => {
    const content = readFixture('layers.psd');

    expect(await downloadBytes(await deliverFile({ content, as: 'document' }))).toEqual(content);
  });

  test('a download keeps its name', async () => {
    const response = await recipient.downloadFile((await deliverFile({ name: 'योजना.pdf' })).url);
    expect(response.headers.get('Content-Disposition')).toContain(encodeURIComponent('योजना.pdf'));
  });

  test('a photo has a thumbnail', async () => {
    expect(await getStatus((await deliverFile({ content: await createImage() })).thumbnailUrl)).toBe(200);
  });

  test('the file list leaves out text messages', async () => {
    const { id } = await sendAttachment(sender, threadId);
    await sendChatMessage(sender, threadId);
    expect(await recipient.listAll(chatRoutes.listFiles, { id: threadId })).toMatchObject([{ id }]);
  });
});

describe('posters', () => {
  const uploadVideo = (posterUrl) =>
    sender.uploadFile(readFixture('fast-start.mp4'), 'clip.mp4', { threadId, posterUrl });

  async function sendVideo() {
    const { url } = await uploadVideo((await uploadAttachment(await createImage())).url);
    await sendChatMessage(sender, threadId, { attachment: { url } });
    return (await listMessages(recipient, threadId))[0];
  }

  test("the recipient can download a video's poster", async () => {
    expect(await getStatus((await sendVideo()).attachment.posterUrl)).toBe(200);
  });

  test("a video has its poster's details and no thumbnail", async () => {
    expect((await sendVideo()).attachment).toMatchObject({
      thumbnailUrl: null,
      image: { width: 64, height: 48 },
    });
  });

  test('a poster is deleted with its message', async () => {
    const { id, attachment } = await sendVideo();
    await sender.call(chatRoutes.deleteMessage, { id });
    expect(await getStatus(attachment.posterUrl)).toBe(404);
  });

  test("another user's picture cannot be a poster", async () => {
    const { url } = await recipient.uploadFile(await createImage(), 'file', { threadId });
    await expect(uploadVideo(url)).rejects.toMatchObject({ status: 422 });
  });

  test('a public picture cannot be a poster', async () => {
    const { url } = await sender.uploadFile(await createImage());
    await expect(uploadVideo(url)).rejects.toMatchObject({ status: 422 });
  });
});

describe('uploading', () => {
  test('26,214,400 bytes arrive', async () => {
    const attachment = await deliverFile({ content: createPdf(MAX_UPLOAD_BYTES), as: 'document' });
    expect((await downloadBytes(attachment)).length).toBe(26_214_400);
  });

  test('one byte more gets 413', async () => {
    await expect(
      deliverFile({ content: createPdf(MAX_UPLOAD_BYTES + 1), as: 'document' }),
    ).rejects.toMatchObject({ status: 413 });
  });

  test('a document of a disallowed type gets 415', async () => {
    await expect(deliverFile({ content: '<html></html>', as: 'document' })).rejects.toMatchObject({
      status: 415,
    });
  });

  test('an upload reaches the disk before its request ends', async () => {
    const directory = join(server.storage.env.MEDIA_DIR, 'incoming');
    const getIncomingSize = async () => (await stat(join(directory, (await readdir(directory))[0]))).size;
    const upload = request(`${server.url}/media?threadId=${threadId}`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${sender.token}`,
        'Content-Type': 'multipart/form-data; boundary=part',
      },
    });
    upload.write('--part\r\nContent-Disposition: form-data; name="file"; filename="plan.pdf"\r\n\r\n');
    upload.write(createPdf(1_000_000));

    await expect.poll(getIncomingSize).toBeGreaterThan(900_000);

    const [response] = await once(upload.end('\r\n--part--\r\n'), 'response');
    response.resume();
  });

  test('a public upload cannot be a document', async () => {
    await expect(sender.uploadFile(createPdf(), 'file', { as: 'document' })).rejects.toMatchObject({
      status: 422,
    });
  });

  test('a stranger cannot upload for the thread', async () => {
    await expect(sendAttachment(await server.createUser(), threadId)).rejects.toMatchObject({ status: 404 });
  });

  test('a read-only thread takes no uploads', async () => {
    await recipient.call(connectionRoutes.end, { id: sender.id });
    await expect(uploadAttachment()).rejects.toMatchObject({ status: 403 });
  });
});

describe('privacy', () => {
  const INVALID_ATTACHMENT = { error: { code: 'invalid_input' } };

  test.each(['url', 'thumbnailUrl'])('%s does not work without its signature', async (field) => {
    const attachment = await deliverFile({ content: await createImage() });
    expect(await getStatus(attachment[field].split('?')[0])).toBe(404);
  });

  test('a signature does not work for another viewer', async () => {
    const { url } = await deliverFile();
    expect(await getStatus(url.replace(recipient.id, sender.id))).toBe(404);
  });

  test('a link expires', async () => {
    const { url } = await deliverFile();
    const clock = vi.spyOn(Date, 'now').mockReturnValue(addDays(new Date(), 9).getTime());
    onTestFinished(() => clock.mockRestore());
    expect(await getStatus(url)).toBe(404);
  });

  test("a deleted message's file is gone", async () => {
    const { id, attachment } = await sendAttachment(sender, threadId);
    await sender.call(chatRoutes.deleteMessage, { id });
    expect(await getStatus(attachment.url)).toBe(404);
  });

  test("a message cannot carry another user's file", async () => {
    const attachment = await deliverFile();
    expect(await sendChatMessage(recipient, threadId, { attachment })).toMatchObject(INVALID_ATTACHMENT);
  });

  test('a message cannot carry a file uploaded for another thread', async () => {
    const attachment = await uploadAttachment();
    const otherThreadId = await connectUsers(sender, await server.createUser());
    expect(await sendChatMessage(sender, otherThreadId, { attachment })).toMatchObject(INVALID_ATTACHMENT);
  });

  test('a message cannot carry a public upload', async () => {
    const attachment = await sender.uploadFile(createPdf());
    expect(await sendChatMessage(sender, threadId, { attachment })).toMatchObject(INVALID_ATTACHMENT);
  });

  test.each([
    ['an avatar', profileRoutes.updateMe, 'avatarUrl'],
    ['a work sample', sampleRoutes.addUpload, 'url'],
  ])('an attachment cannot become %s', async (_description, route, field) => {
    const { url } = await uploadAttachment(await createImage());
    await expect(sender.call(route, { [field]: url })).rejects.toThrow("That upload isn't available");
  });
});
