import type {CameraLink} from '../../camera/CameraLink';
import {DecodingVideoSource} from '../../video/DecodingVideoSource';
import {RecordingVideoDecoder} from '../fakes/RecordingVideoDecoder';

interface AttachedVideo {
  video: DecodingVideoSource;
  decoder: RecordingVideoDecoder;
}

/** Connects the app's video path to `link`, without the connection state machine. */
export function attachVideoSource(link: CameraLink): AttachedVideo {
  const decoder = new RecordingVideoDecoder();
  const video = new DecodingVideoSource(decoder, () => link.requestKeyframe());
  link.events.on('accessUnit', data => video.pushAccessUnit(data));
  link.events.on('videoDiscontinuity', () => video.markDiscontinuity());
  return {video, decoder};
}
