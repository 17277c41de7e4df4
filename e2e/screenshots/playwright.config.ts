import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.scenes.ts',
  outputDir: '../../test-results',
  reporter: 'dot',
  use: { serverArguments: ['--seed'] },
  projects: ['zh', 'en'].map(locale => ({ name: locale, use: { locale } })),
});
