import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['tests/{core,storage,content,ui}/**/*.test.ts'], testTimeout: 120_000 },
});
