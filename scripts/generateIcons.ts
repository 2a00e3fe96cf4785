/** Renders every PNG icon from its SVG source. Run it after a change to assets/app-icon.svg. */
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';

import {Resvg} from '@resvg/resvg-js';

const APP_ICON = readFileSync('assets/app-icon.svg', 'utf8');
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

for (const [tab, glyph] of Object.entries(TAB_GLYPHS)) {
  writeScaledPngs(`assets/tab-icons/${tab}`, readWhiteGlyph(glyph), 24);
}
writeScaledPngs('assets/app-icon', roundCorners(APP_ICON), 64);
