/** Builds the Android and iOS release bundles, compiles them with Hermes, and fails if either holds a file from dev/. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_DIRECTORY } from './prerequisites';

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'build', 'bundles');
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = join(
  PROJECT_DIRECTORY,
  `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`,
);

function buildBundle(platform: string): void {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { cwd: PROJECT_DIRECTORY, stdio: 'inherit' },
  );
  execFileSync(HERMESC_PATH, ['-emit-binary', '-w', '-out', `${bundlePath}.hbc`, bundlePath], {
    stdio: 'inherit',
  });
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devSources = sources.filter(source => source.startsWith(join(PROJECT_DIRECTORY, 'dev')));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} release bundle includes ${devSources.join(', ')}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['android', 'ios'].forEach(buildBundle);
