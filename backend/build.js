import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { outdir: { type: 'string', default: 'dist' } },
});

const entryPoints = positionals.length > 0 ? positionals : ['src/main.ts', 'src/reindex.ts'];

await build({
  // Every server forks the converter, and expects it beside its own bundle.
  entryPoints: [...entryPoints, 'src/media/conversion/converter.ts'],
  entryNames: '[name]',
  outdir: values.outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  // The contract is TypeScript source, so it is bundled; installed packages load from node_modules.
  external: [...Object.keys(dependencies).filter((name) => name !== '@crewfolk/contract'), 'joi'],
});
