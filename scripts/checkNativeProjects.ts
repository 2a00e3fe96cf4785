/** Checks that the native projects include what the app needs. checkNative.sh runs it. */
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {basename, join} from 'node:path';

import {XcodeProject} from '@bacons/xcode';

const FONT_FILES = [...listFiles('assets/fonts', '.ttf'), 'antoutline.ttf'];

function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory).filter(name => name.endsWith(extension));
}

function checkAutolinking(): void {
  const config = execFileSync('npx', ['react-native', 'config']).toString();
  const {android, ios} = JSON.parse(config).dependencies['camera-io'].platforms;
  assert.equal(
    android.packageImportPath,
    'import com.margelo.nitro.cameraio.CameraIoPackage;',
  );
  assert.equal(basename(ios.podspecPath), 'CameraIo.podspec');
}

/** The paths, relative to ios/, of the sources and resources that the target builds. */
function listXcodeInputPaths(): string[] {
  const project = XcodeProject.open('ios/Panbar.xcodeproj/project.pbxproj');
  const target = project.rootObject.getMainAppTarget('ios');
  assert(target, 'The Xcode project has no iOS app target');
  return [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap(buildPhase => buildPhase.props.files)
    .map(buildFile => String(buildFile.props.fileRef?.props.path));
}

function checkXcodeProject(): void {
  const paths = listXcodeInputPaths();
  for (const path of paths) {
    assert(existsSync(join('ios', path)), `Xcode input ${path} does not exist`);
  }
  const names = paths.map(path => basename(path));
  for (const name of [...listFiles('ios/Panbar', '.swift'), ...FONT_FILES]) {
    assert(names.includes(name), `${name} is not in the Xcode target`);
  }
}

function checkFontRegistration(): void {
  const infoPlist = readFileSync('ios/Panbar/Info.plist', 'utf8');
  for (const name of FONT_FILES) {
    assert(infoPlist.includes(`>${name}<`), `${name} is not in UIAppFonts`);
  }
}

checkAutolinking();
checkXcodeProject();
checkFontRegistration();
