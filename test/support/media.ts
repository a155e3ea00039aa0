import { readdir } from 'node:fs/promises';

export async function downloadBytes(client, url) {
  return Buffer.from(await (await client.downloadFile(url)).arrayBuffer());
}

/** Returns the names of all files in the server's media directory. */
export async function listStoredFiles(server) {
  const entries = await readdir(server.storage.env.MEDIA_DIR, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
