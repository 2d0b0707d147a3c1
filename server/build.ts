import { cp, rm } from 'node:fs/promises';

import { build } from 'esbuild';

import packageJson from './package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: [
    'src/index.ts',
    'src/migrate.ts',
    'src/staffCommand.ts',
    'src/deleteAccountCommand.ts',
    'src/syncBillingCommand.ts',
  ],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The contract is TypeScript source, so it is the one dependency that must be bundled.
  external: Object.keys(packageJson.dependencies).filter(name => name !== '@sidefoot/api-contract'),
});
await cp('src/database/migrations', 'dist/migrations', { recursive: true });
await cp('src/modules/media/heicWorker.mjs', 'dist/heicWorker.mjs');
