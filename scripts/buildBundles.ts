/** Builds the release bundles, compiles them with hermesc, and checks that they hold app code only. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {relative} from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;
const EXCLUDED_DIRECTORIES = [
  'bench/',
  'dev/',
  'scripts/',
  'test/',
  'node_modules/react-native-web/',
  // react-native.config.js leaves its native code out of the app.
  'node_modules/uilib-native/',
];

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
    EXCLUDED_DIRECTORIES.some(directory => path.startsWith(directory)),
  );
  if (unexpected.length > 0) {
    throw new Error(
      `${sourceMapPath} lists excluded sources:\n${unexpected.join('\n')}`,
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
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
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
