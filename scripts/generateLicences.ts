/** Writes the licence texts of the Legal screen. Run it after a change to the dependencies or NOTICE. */
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

const OUTPUT_PATH = 'views/legal/generated/licences.json';
const FONT_LICENCE_PATHS = {
  Inter: 'assets/fonts/Inter-LICENSE.txt',
  'JetBrains Mono': 'assets/fonts/JetBrainsMono-LICENSE.txt',
};

/** Libraries declare these as dependencies, but they run only on the build machine. */
const BUILD_TOOL_PATTERNS = [
  /^(@babel\/|babel-|@types\/)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(hermes-compiler|metro-source-map|react-devtools-core)$/,
  /^(commander|convert-source-map|tinyglobby|type-fest|ws|yargs)$/,
];

interface Manifest {
  name: string;
  private?: boolean;
  license?: string;
  dependencies?: Record<string, string>;
}

interface LicenceEntry {
  name: string;
  licence: string;
  paragraphIndexes: number[];
}

/** Most licences differ only in their copyright line, so each distinct paragraph is stored once. */
const paragraphs: string[] = [];

function indexParagraphs(text: string): number[] {
  return text
    .replace(/^(\/\/|#+|[-=]{4,})/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '')
    .map(paragraph => {
      if (!paragraphs.includes(paragraph)) {
        paragraphs.push(paragraph);
      }
      return paragraphs.indexOf(paragraph);
    });
}

const readText = (...segments: string[]): string =>
  readFileSync(path.join(...segments), 'utf8');
const readManifest = (directory: string): Manifest =>
  JSON.parse(readText(directory, 'package.json'));

function createEntry(
  name: string,
  licence: string,
  text: string,
): LicenceEntry {
  return {name, licence, paragraphIndexes: indexParagraphs(text)};
}

/** `require.resolve` cannot do this, because many packages do not export their package.json. */
function findPackageDirectory(
  name: string,
  dependentDirectory: string,
): string {
  const directory = createRequire(
    path.resolve(dependentDirectory, 'package.json'),
  )
    .resolve.paths(`${name}/package.json`)
    ?.map(modulesDirectory => path.join(modulesDirectory, name))
    .find(existsSync);
  if (directory === undefined) {
    throw new Error(`Package ${name} is not installed; run npm ci`);
  }
  return directory;
}

function listShippedPackageDirectories(): string[] {
  // Babel adds imports of @babel/runtime to the app's code, although no dependency declares it.
  const directories = new Set([
    '.',
    findPackageDirectory('@babel/runtime', '.'),
  ]);
  // Iteration over a Set also visits the entries that are added meanwhile.
  for (const directory of directories) {
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter(name => !BUILD_TOOL_PATTERNS.some(pattern => pattern.test(name)))
      .forEach(name => directories.add(findPackageDirectory(name, directory)));
  }
  return [...directories].filter(directory => !readManifest(directory).private);
}

function readLibraryEntry(directory: string): LicenceEntry {
  const {name, license} = readManifest(directory);
  if (license === undefined) {
    throw new Error(`Package ${name} has no "license" field`);
  }
  const text = readdirSync(directory)
    .filter(fileName => /^(licen[cs]e|notice)/i.test(fileName))
    .sort()
    .map(fileName => readText(directory, fileName))
    .join('\n\n');
  return createEntry(name, license, text);
}

/** Several installed versions of a package give one entry. */
function readLibraryEntries(): LicenceEntry[] {
  const directoriesByName = new Map(
    listShippedPackageDirectories().map(directory => [
      readManifest(directory).name,
      directory,
    ]),
  );
  return [...directoriesByName]
    .sort()
    .map(([, directory]) => readLibraryEntry(directory));
}

const licences = {
  noticeParagraphIndexes: indexParagraphs(readText('NOTICE')),
  app: createEntry('Panbar', 'Apache-2.0', readText('LICENSE')),
  fonts: Object.entries(FONT_LICENCE_PATHS).map(([name, licencePath]) =>
    createEntry(name, 'OFL-1.1', readText(licencePath)),
  ),
  libraries: readLibraryEntries(),
  paragraphs,
};
mkdirSync(path.dirname(OUTPUT_PATH), {recursive: true});
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences)}\n`);
console.log(`Wrote ${licences.libraries.length} libraries to ${OUTPUT_PATH}`);
