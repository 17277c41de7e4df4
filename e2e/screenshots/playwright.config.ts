import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

/** One project per language, theme and size, named as in "zh-light-390". */
export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.scenes.ts',
  outputDir: '../../test-results',
  reporter: 'dot',
  use: { serverArguments: ['--seed'] },
  projects: ['zh', 'en'].flatMap(locale =>
    ['light', 'dark'].flatMap(colorScheme =>
      VIEWPORTS.map(viewport => ({ name: `${locale}-${colorScheme}-${viewport.width}`, use: { locale, colorScheme, viewport } })),
    ),
  ),
});
