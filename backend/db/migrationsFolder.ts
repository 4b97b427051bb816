import { fileURLToPath } from 'node:url';

/** Beside this file in the source, and beside the bundle in the package. */
export const migrationsFolder = fileURLToPath(
  new URL('./migrations', import.meta.url),
);
