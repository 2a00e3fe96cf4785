/** Renders every PNG icon from its SVG source. Run it after a change to assets/app-icon.svg. */
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';

import {Resvg} from '@resvg/resvg-js';
import {PNG} from 'pngjs';

const APP_ICON = readFileSync('assets/app-icon.svg', 'utf8');
const IOS_CATALOG = 'ios/Panbar/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const TAB_GLYPHS = {
  monitor: 'video-camera',
  presets: 'appstore',
  settings: 'setting',
};

function writePng(path: string, svg: string, sizePixels: number): void {
  const image = new Resvg(svg, {
    fitTo: {mode: 'width', value: sizePixels},
    font: {loadSystemFonts: false},
  }).render();
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, image.asPng());
}

function writeScaledPngs(
  basePath: string,
  svg: string,
  sizePoints: number,
): void {
  writePng(`${basePath}.png`, svg, sizePoints);
  writePng(`${basePath}@2x.png`, svg, sizePoints * 2);
  writePng(`${basePath}@3x.png`, svg, sizePoints * 3);
}

function readWhiteGlyph(name: string): string {
  const path = require.resolve(
    `@ant-design/icons-svg/inline-namespaced-svg/outlined/${name}.svg`,
  );
  return readFileSync(path, 'utf8').replace('<svg', '<svg fill="#FFFFFF"');
}

function roundCorners(svg: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
    <clipPath id="corners"><rect width="64" height="64" rx="15"/></clipPath>
    <g clip-path="url(#corners)">${svg}</g>
  </svg>`;
}

/** Centres the icon's mark, without its background, in the 66 dp safe zone of a 108 dp layer. */
function createAdaptiveForeground(svg: string): string {
  const mark = svg
    .replace(/<rect[^>]*>/, '')
    .replace('<svg', '<svg x="26" y="26" width="56" height="56"');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 108 108">${mark}</svg>`;
}

/** The App Store rejects an icon that has an alpha channel. */
function writeOpaquePng(path: string, svg: string, sizePixels: number): void {
  writePng(path, svg, sizePixels);
  const image = PNG.sync.read(readFileSync(path));
  writeFileSync(path, PNG.sync.write(image, {colorType: 2}));
}

for (const [tab, glyph] of Object.entries(TAB_GLYPHS)) {
  writeScaledPngs(`assets/tab-icons/${tab}`, readWhiteGlyph(glyph), 24);
}
writeScaledPngs('assets/app-icon', roundCorners(APP_ICON), 64);
writeScaledPngs(
  `${IOS_CATALOG}/LaunchIcon.imageset/LaunchIcon`,
  roundCorners(APP_ICON),
  96,
);
writeOpaquePng(`${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`, APP_ICON, 1024);
for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  writePng(
    `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
    createAdaptiveForeground(APP_ICON),
    108 * scale,
  );
}
