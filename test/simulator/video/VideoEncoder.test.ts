import {StreamParser} from '../../../video/StreamParser';
import {CameraSimulator} from '../CameraSimulator';
import {VideoEncoder} from './VideoEncoder';

it.each([
  ['Pocket 4 Pro', '4K', {codec: 'hevc', width: 1280, height: 720}],
  ['Pocket 4 Pro', 'portrait 3K', {codec: 'hevc', width: 720, height: 1280}],
  ['Pocket 4', 'square 3K', {codec: 'hevc', width: 720, height: 720}],
  ['Pocket 3', '4K', {codec: 'h264', width: 1280, height: 720}],
  ['Pocket 3', 'portrait 3K', {codec: 'h264', width: 720, height: 1280}],
  ['Pocket 3', 'square 3K', {codec: 'h264', width: 720, height: 720}],
])('describes the stream of a %s at %s as %j', (model, format, expected) => {
  const camera = new CameraSimulator({model, settings: {format}});
  const parser = new StreamParser();

  new VideoEncoder(camera, camera.stream)
    .encodePicture(true)
    .forEach(accessUnit => parser.parseAccessUnit(accessUnit));

  expect(parser.configuration).toMatchObject(expected);
});
