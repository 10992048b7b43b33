import { buildSync } from 'esbuild';

/** Writes cli.js and its builder. `outdir` must be in the checkout, for better-sqlite3. */
export const bundleServer = (outdir: string) =>
  buildSync({
    entryPoints: ['server/src/cli.ts', 'server/src/foods/builderProcess.ts'],
    entryNames: '[name]',
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: ['better-sqlite3', 'pg-native'],
    // Bundled CommonJS packages still call require for Node's own modules.
    banner: {
      js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
    },
  });
