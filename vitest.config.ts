import { fileURLToPath } from 'node:url';
import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) },
  },
  test: {
    include: [
      '{shared,backend,app/src,app/plugins,scripts,tests}/**/*.test.ts',
    ],
    exclude: [...defaultExclude, 'tests/package/**'],
    maxWorkers: '100%',
    // Creating an embedded database takes seconds, and longer on a busy machine.
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
