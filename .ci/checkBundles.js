// Fails if a production bundle lacks the extension given as the argument, or holds a module from dev/ or test/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const [extension] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  const directory = join('mobile/dist/_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((name) => name.endsWith(`.${extension}.map`))
    .flatMap((name) => JSON.parse(readFileSync(join(directory, name), 'utf8')).sources)
    .filter((source) => !source.includes('node_modules'));

  assert.ok(
    sources.some((source) => source.endsWith('/src/App.tsx')),
    `No .${extension}.map file in ${directory} lists App.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => /(^|\/)(dev|test)\//.test(source)),
    [],
  );
  console.log(`${platform} (.${extension}): ${sources.length} project modules, none from dev/ or test/`);
}
