import { defineConfig } from 'vitest/config';

// Generous limits: they catch a hang. Speed is measured in bench/, never here.
const patience = { testTimeout: 120_000, hookTimeout: 120_000 };
const inBrowser = { ...patience, expect: { poll: { timeout: 20_000 } } };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/test/**/*.test.ts'], ...patience } },
      { test: { name: 'server', include: ['server/test/**/*.test.ts'], ...patience } },
      { test: { name: 'e2e', include: ['e2e/**/*.test.ts'], ...inBrowser } },
      // It needs an old release, which `npm run test:upgrade` builds.
      { test: { name: 'upgrade', include: process.env.OLD_RELEASE ? ['e2e/upgrade.ts'] : [], ...inBrowser } },
    ],
  },
});
