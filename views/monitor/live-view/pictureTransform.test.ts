import {
  createPictureTransform,
  isOnPicture,
  mapToPictureBox,
  mapToPicturePoint,
  mapToViewRect,
} from './pictureTransform';

const createTransform = (input = {}) =>
  createPictureTransform({
    viewSize: {width: 1000, height: 450},
    pictureSize: {width: 1280, height: 720},
    isMirrored: false,
    focusCheckCenter: null,
    ...input,
  });

it.each([
  [1280, 720, {x: 100, y: 0, width: 800, height: 450}],
  [720, 720, {x: 275, y: 0, width: 450, height: 450}],
  [720, 1280, {x: 373.4375, y: 0, width: 253.125, height: 450}],
])('fits a %i×%i picture without cropping', (width, height, expected) => {
  expect(createTransform({pictureSize: {width, height}}).visibleRect).toEqual(
    expected,
  );
});

it.each([
  [99, false],
  [100, true],
  [900, true],
  [901, false],
])('counts x = %i as on the picture: %s', (x, expected) => {
  expect(isOnPicture(createTransform(), {x, y: 200})).toBe(expected);
});

it.each([
  ['without the black bars', {}, 0.25],
  ['mirrored', {isMirrored: true}, 0.75],
  ['under focus check', {focusCheckCenter: {x: 0.5, y: 0.5}}, 0.4],
  [
    'under a focus check that the edge limits',
    {focusCheckCenter: {x: 0, y: 0.5}},
    0.1,
  ],
  [
    'mirrored under focus check',
    {isMirrored: true, focusCheckCenter: {x: 0.3, y: 0.5}},
    0.4,
  ],
])('maps a view point %s', (_case, input, expectedX) => {
  expect(mapToPicturePoint(createTransform(input), {x: 300, y: 225})).toEqual({
    x: expect.closeTo(expectedX),
    y: 0.5,
  });
});

it('cuts a box off at the black bar', () => {
  const rect = {x: 0, y: 0, width: 300, height: 225};

  expect(mapToPictureBox(createTransform(), rect)).toEqual({
    centerX: 0.125,
    centerY: 0.25,
    width: 0.25,
    height: 0.5,
  });
});

it('draws a reported box on the other side of a mirrored picture', () => {
  const box = {centerX: 0.125, centerY: 0.25, width: 0.25, height: 0.5};

  expect(mapToViewRect(createTransform({isMirrored: true}), box)).toEqual({
    x: 700,
    y: 0,
    width: 200,
    height: 225,
  });
});
