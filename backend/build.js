import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { outdir: { type: 'string', default: 'dist' } },
});

await build({
  entryPoints: positionals.length > 0 ? positionals : ['src/main.ts', 'src/reindex.ts'],
  outdir: values.outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  // The contract is TypeScript source, so it is bundled; installed packages load from node_modules.
  external: [...Object.keys(dependencies).filter((name) => name !== '@crewfolk/contract'), 'joi'],
});
