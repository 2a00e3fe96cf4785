/** Builds the release bundles, compiles them with hermesc, and checks that they hold app code only. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {relative} from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;
const DEVELOPMENT_SOURCE_PATTERN =
  /^(bench|dev|scripts|test|node_modules\/react-native-web)\//;

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, {stdio: ['ignore', 'ignore', 'inherit']});
}

function checkSources(sourceMapPath: string): void {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const paths = sources.map(source => relative('.', source));
  if (!paths.includes('index.js')) {
    throw new Error(`${sourceMapPath} does not list index.js`);
  }
  const unexpected = paths.filter(path =>
    DEVELOPMENT_SOURCE_PATTERN.test(path),
  );
  if (unexpected.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development code:\n${unexpected.join('\n')}`,
    );
  }
}

function buildBundle(platform: 'android' | 'ios'): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  checkSources(sourceMapPath);
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const sizeMegabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${sizeMegabytes.toFixed(1)} MB`);
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
buildBundle('android');
buildBundle('ios');
