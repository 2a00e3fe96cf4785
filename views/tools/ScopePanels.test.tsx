import {act, screen} from '@testing-library/react-native';
import {Profiler} from 'react';

import {setVisibleScreen} from '../../store/visibleScreen';
import {findPoints, getColor} from '../../test/support/bitmaps';
import {createFrameImage, drawToBitmap} from '../../test/support/images';
import {renderTool} from '../../test/support/renderTool';
import {PictureCanvas} from './PictureCanvas';
import {ScopePanels} from './ScopePanels';

const PANEL_RECT = {x: 0, y: 0, width: 122, height: 82};
const PLOT_SIZE = {width: 120, height: 80};
const ALL_RECTS = {
  waveform: PANEL_RECT,
  histogram: PANEL_RECT,
  vectorscope: PANEL_RECT,
};
const ALL_SCOPES = {waveform: true, histogram: true, vectorscope: true};
const TRANSFORM = {
  visibleRect: PANEL_RECT,
  pictureRect: PANEL_RECT,
  isMirrored: false,
};

const waitForJob = () => act(() => jest.advanceTimersByTimeAsync(200));

async function renderPanels({rects = ALL_RECTS, ...options}) {
  const onRender = jest.fn();
  const {videoSource, scopeWorker, dispatchAction} = renderTool(
    <Profiler id="tools" onRender={onRender}>
      <PictureCanvas transform={TRANSFORM} />
      <ScopePanels rects={rects} />
    </Profiler>,
    options,
  );
  const computeScopes = jest.spyOn(scopeWorker, 'computeScopes');
  await act(async () => videoSource.showImage('ramp'));

  const showFrame = (getPixelColor, size = {width: 16, height: 9}) => {
    videoSource.frame.value = createFrameImage(getPixelColor, size);
    videoSource.events.emit('frame');
    return waitForJob();
  };
  return {videoSource, computeScopes, onRender, dispatchAction, showFrame};
}

/** Draws the children of the panel's canvas, which Jest renders as the innermost View. */
function drawPanel(name) {
  const views = screen.getByRole('img', {name}).findAllByType('View');
  return drawToBitmap(views.at(-1).props.children, PLOT_SIZE);
}

/** The trace is mint green, which no line of a graticule is. */
const findTracePoints = bitmap =>
  findPoints(
    bitmap,
    ([red, green, blue]) =>
      green > red + 25 && green > 1.1 * blue && blue > 0.55 * green,
  );

it('computes only the enabled scopes that have a rect', async () => {
  const {computeScopes, showFrame} = await renderPanels({
    monitorSettings: {waveform: true, histogram: true},
    rects: {histogram: PANEL_RECT, vectorscope: PANEL_RECT},
  });

  await showFrame(() => 128);

  expect(computeScopes.mock.lastCall[1]).toEqual(['histogram']);
  expect(screen.getByRole('img')).toHaveAccessibleName('Histogram');
});

it('runs no job while every scope is off', async () => {
  const {computeScopes, showFrame} = await renderPanels({});

  await showFrame(() => 128);

  expect(computeScopes).not.toHaveBeenCalled();
});

it('runs no job while another tab is visible', async () => {
  const {computeScopes, dispatchAction, showFrame} = await renderPanels({
    monitorSettings: ALL_SCOPES,
  });
  await dispatchAction(setVisibleScreen('Presets'));

  await showFrame(() => 128);

  expect(computeScopes).not.toHaveBeenCalled();
});

it('removes the panels with the picture', async () => {
  const {videoSource} = await renderPanels({monitorSettings: ALL_SCOPES});

  await act(async () => videoSource.reset());

  expect(screen.queryAllByRole('img')).toEqual([]);
});

it('dims a scope while the picture is frozen', async () => {
  const {videoSource} = await renderPanels({monitorSettings: {waveform: true}});

  await act(async () => videoSource.suspend());

  const [, plot] = screen.getByRole('img').findAllByType('View');
  expect(plot).toHaveStyle({opacity: 0.4});
});

it('does not render for new frames, with every tool on', async () => {
  const {computeScopes, onRender, showFrame} = await renderPanels({
    monitorSettings: {...ALL_SCOPES, zebra: true, peaking: true, grid: true},
  });
  onRender.mockClear();

  await showFrame(() => 1);
  await showFrame(() => 2);

  expect(computeScopes).toHaveBeenCalledTimes(2);
  expect(onRender).not.toHaveBeenCalled();
});

describe('waveform', () => {
  it.each([
    ['black', 0, 71],
    ['50 IRE', 128, 39],
    ['white', 255, 8],
  ])(
    'draws a %s frame on its graticule line',
    async (_name, level, expectedY) => {
      const {showFrame} = await renderPanels({
        monitorSettings: {waveform: true},
      });

      await showFrame(() => level);

      const points = findTracePoints(await drawPanel('Waveform'));
      expect(points.map(({y}) => y)).toEqual(new Array(88).fill(expectedY));
    },
  );

  it.each([
    ['landscape', {width: 16, height: 9}, false, 24],
    ['portrait', {width: 16, height: 28}, false, 24],
    ['mirrored', {width: 16, height: 9}, true, 68],
  ])(
    'follows the columns of a %s picture',
    async (_name, size, isPictureMirrored, expectedX) => {
      const {showFrame} = await renderPanels({
        monitorSettings: {waveform: true},
        camera: {isPictureMirrored},
      });

      await showFrame(x => (x < 8 ? 255 : 0), size);

      const [firstWhitePoint] = findTracePoints(await drawPanel('Waveform'));
      expect(firstWhitePoint).toEqual({x: expectedX, y: 8});
    },
  );
});

describe('histogram', () => {
  it.each([
    ['black', 0, {litX: 6, unlitX: 113}],
    ['white', 255, {litX: 113, unlitX: 6}],
  ])(
    'draws a %s frame as one bar under a lit clipping marker',
    async (_name, level, {litX, unlitX}) => {
      const {showFrame} = await renderPanels({
        monitorSettings: {histogram: true},
      });

      await showFrame(() => level);

      const panel = await drawPanel('Histogram');
      const readMarkerAndBar = x => [7, 20].map(y => getColor(panel, x, y)[0]);
      expect(readMarkerAndBar(litX)).toEqual([255, 255]);
      expect(readMarkerAndBar(unlitX)).toEqual([51, 0]);
    },
  );
});

describe('vectorscope', () => {
  it.each([
    ['black', 0, {x: 60, y: 40}],
    ['75% red', [191, 0, 0], {x: 53, y: 13}],
  ])('draws a %s frame as a dot', async (_name, color, expectedPoint) => {
    const {showFrame} = await renderPanels({
      monitorSettings: {vectorscope: true},
    });

    await showFrame(() => color);

    const points = findTracePoints(await drawPanel('Vectorscope'));
    expect(points).toContainEqual(expectedPoint);
    expect(points.length).toBeLessThan(20);
  });
});
