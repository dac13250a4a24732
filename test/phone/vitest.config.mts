import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['test/phone/*.test.ts'], testTimeout: 180_000, hookTimeout: 900_000 },
});
