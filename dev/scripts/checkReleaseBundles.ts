// npm run test:bundles: builds both release bundles, checks their sources and compiles them.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { exitWithError, REPOSITORY_ROOT, STATE_DIRECTORY } from './environment';

const OUTPUT_DIRECTORY = path.join(STATE_DIRECTORY, 'bundles');
const HERMESC_PATH = path.join(
  REPOSITORY_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function checkReleaseBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );

  const sources: string[] = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  ).sources;
  const relativeSources = sources.map(source =>
    path.relative(REPOSITORY_ROOT, source),
  );
  if (!relativeSources.includes('App.tsx')) {
    exitWithError(`The ${platform} source map does not list App.tsx.`);
  }
  const developmentSources = relativeSources.filter(source =>
    /^(dev|node_modules\/react-native-web)\//.test(source),
  );
  if (developmentSources.length > 0) {
    exitWithError(
      `The ${platform} bundle contains ${developmentSources.join(', ')}.`,
    );
  }

  execFileSync(
    HERMESC_PATH,
    ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, none from dev/, ${sizeMb} MB of bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['android', 'ios'].forEach(checkReleaseBundle);
