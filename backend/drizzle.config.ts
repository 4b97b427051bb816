import { defineConfig } from 'drizzle-kit';

// After changing a model, run `npx drizzle-kit generate` in this folder.
export default defineConfig({
  dialect: 'postgresql',
  schema: './db/models',
  out: './db/migrations',
});
