import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { build } from 'esbuild';

// The contract is TypeScript source, and date-fns would load hundreds of unused modules. The rest load from node_modules.
const BUNDLED_PACKAGES = ['@crewfolk/contract', 'date-fns'];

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
  external: [...Object.keys(dependencies).filter((name) => !BUNDLED_PACKAGES.includes(name)), 'joi'],
});
