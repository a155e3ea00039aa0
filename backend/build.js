import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts', 'src/reindex.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  // The contract is TypeScript source, so it is bundled; installed packages load from node_modules.
  external: [...Object.keys(dependencies).filter((name) => name !== '@crewfolk/contract'), 'joi'],
});
