import { defineConfig } from 'vitest/config';

const project = (name: string, folders: string) => ({
  test: { name, include: [`tests/${folders}/*.test.ts`], testTimeout: 120_000, hookTimeout: 120_000 },
});

export default defineConfig({
  test: { projects: [project('logic', '{core,storage,device,content,ui}'), project('native', 'native')] },
});
