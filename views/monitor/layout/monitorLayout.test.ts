import {computeMonitorLayout} from './monitorLayout';
import {getBottom, getRight} from './rects';

const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};
/** Portrait heights are without the tab bar. */
const SCREENS = [
  [390, 761, {top: 47}],
  [430, 849, {top: 59}],
  [412, 835, {top: 24}],
  [375, 729, {top: 50}],
  [375, 618, {top: 20}],
  [360, 720, {top: 24}],
  [360, 575, {top: 24}],
  [768, 954, {top: 24}],
  [844, 390, {right: 47, bottom: 21, left: 47}],
  [932, 430, {right: 59, bottom: 21, left: 59}],
  [800, 360, {right: 48, left: 32}],
  [667, 375, {}],
  [640, 360, {bottom: 16, left: 24}],
  [1024, 768, {top: 24, bottom: 20}],
];
const ALL_SCOPES = ['waveform', 'histogram', 'vectorscope'];
const VARIATIONS = {
  mode: ['controls', 'sheet'],
  pictureSize: [
    {width: 1280, height: 720},
    {width: 720, height: 720},
    {width: 720, height: 1280},
  ],
  bannerHeight: [0, 36, 44],
  hasLegend: [false, true],
  scopeKinds: [[], ALL_SCOPES],
};

/** One input for each combination of VARIATIONS. The first has no overlay. */
const listInputs = (width, height, insets) =>
  Object.entries(VARIATIONS).reduce(
    (inputs, [field, values]) =>
      inputs.flatMap(input =>
        values.map(value => ({...input, [field]: value})),
      ),
    [
      {
        screenSize: {width, height},
        insets: {...NO_INSETS, ...insets},
        isLandscape: width > height,
      },
    ],
  );

/** Flattens a layout into pairs of a path, such as `.controls.evButton`, and a rectangle. */
const listRects = (node, path = '') =>
  node?.width === undefined
    ? Object.entries(node ?? {}).flatMap(([key, child]) =>
        listRects(child, `${path}.${key}`),
      )
    : [[path, node]];

const listShownRects = input =>
  listRects(computeMonitorLayout(input)).filter(
    ([path]) =>
      path !== '.liveView' &&
      (input.bannerHeight > 0 || !path.includes('banner')) &&
      (input.hasLegend || !path.includes('legend')) &&
      !(
        (input.scopeKinds.length > 0 || input.hasLegend) &&
        path.includes('status')
      ),
  );

/** Parts that replace each other, and round buttons whose squares meet only at the corners. */
const ALLOWED_OVERLAP =
  /(joystick|rocker).*evPanel|badges.*status|Buttons\.[ABC].*Buttons\.[ABC]/;

const isOverlapping = (first, second) =>
  first.x < getRight(second) &&
  second.x < getRight(first) &&
  first.y < getBottom(second) &&
  second.y < getBottom(first);

describe.each(SCREENS)('at %i×%i', (width, height, insets) => {
  const inputs = listInputs(width, height, insets);
  const findPaths = predicate => [
    ...new Set(
      inputs
        .flatMap(listShownRects)
        .filter(predicate)
        .map(([path]) => path),
    ),
  ];

  it('no two parts overlap', () => {
    const overlaps = inputs.map(listShownRects).flatMap(rects =>
      rects.flatMap(([path, rect], index) =>
        rects
          .slice(index + 1)
          .filter(([, other]) => isOverlapping(rect, other))
          .map(([otherPath]) => `${path} ${otherPath}`),
      ),
    );

    expect(
      [...new Set(overlaps)].filter(pair => !ALLOWED_OVERLAP.test(pair)),
    ).toEqual([]);
  });

  it('only a sheet leaves the safe area', () => {
    const {top, right, bottom, left} = inputs[0].insets;

    const paths = findPaths(
      ([, rect]) =>
        rect.x < left ||
        rect.y < top ||
        getRight(rect) > width - right ||
        getBottom(rect) > height - bottom,
    );

    expect(paths.filter(path => path !== '.sheet')).toEqual([]);
  });

  it('no scope is less than 36 pt high', () => {
    expect(
      findPaths(([path, rect]) => path.includes('scopes') && rect.height < 36),
    ).toEqual([]);
  });

  it('no control moves when overlays appear', () => {
    const bareLayout = computeMonitorLayout(inputs[0]);

    const fullLayout = computeMonitorLayout({
      ...inputs[0],
      bannerHeight: 44,
      hasLegend: true,
      scopeKinds: ALL_SCOPES,
    });

    expect(fullLayout).toMatchObject({
      topBar: bareLayout.topBar,
      controls: bareLayout.controls,
      overlays: {status: bareLayout.overlays.status},
    });
  });
});

it('docks the scopes under a wide picture on a tall phone', () => {
  const [input] = listInputs(390, 761, {top: 47});

  const {overlays} = computeMonitorLayout({...input, scopeKinds: ALL_SCOPES});

  expect(overlays.scopes.waveform).toMatchObject({x: 12, y: 382, height: 98});
});

it('docks the toast under the scopes when both fit', () => {
  const [input] = listInputs(412, 835, {top: 24});

  const {overlays} = computeMonitorLayout({...input, scopeKinds: ALL_SCOPES});

  expect(overlays.toast.y - getBottom(overlays.scopes.waveform)).toBe(4);
});

it.each([
  ['the whole dock', 390, 761, {x: 12, width: 366}],
  ['the top left corner', 844, 390, {x: 87, y: 56}],
])('gives a histogram alone %s', (_position, width, height, expected) => {
  const [input] = listInputs(width, height, {});

  const {overlays} = computeMonitorLayout({
    ...input,
    scopeKinds: ['histogram'],
  });

  expect(overlays.scopes.histogram).toMatchObject(expected);
});
