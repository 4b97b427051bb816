import { defineConfig } from 'vitest/config';

// Apart from the other tests, since it needs a build and installs from the registry.
export default defineConfig({
  test: {
    dir: import.meta.dirname,
    testTimeout: 180_000,
    hookTimeout: 1_200_000,
  },
});
