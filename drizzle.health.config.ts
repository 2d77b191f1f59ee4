import { defineConfig } from 'drizzle-kit';

import mainConfig from './drizzle.config';

export default defineConfig({
  ...mainConfig,
  schema: './src/storage/health/cacheSchema.ts',
  out: './src/storage/health/migrations',
});
