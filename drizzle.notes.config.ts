import { defineConfig } from 'drizzle-kit';

import mainConfig from './drizzle.config';

export default defineConfig({
  ...mainConfig,
  schema: './src/storage/notes/schema.ts',
  out: './src/storage/notes/migrations',
});
