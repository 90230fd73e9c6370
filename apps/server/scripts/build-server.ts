import { build } from 'esbuild';

import serverPackage from '../package.json' with { type: 'json' };

// Workspace packages export TypeScript source, so they are bundled. Other dependencies load from node_modules.
const externalPackages = Object.keys(serverPackage.dependencies).filter(
  name => !name.startsWith('@tebdila/'),
);

await build({
  entryPoints: ['src/main.ts', 'src/set-role.ts'],
  outdir: 'dist',
  bundle: true,
  external: externalPackages,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  logLevel: 'info',
});
