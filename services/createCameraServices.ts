import type {CameraLink} from '../camera/CameraLink';
import {ConnectionMachine} from '../camera/connection/ConnectionMachine';
import {CameraController} from '../camera/control/CameraController';
import {OsmoCameraLink} from '../camera/osmo/OsmoCameraLink';
import type {OsmoTransports} from '../camera/osmo/OsmoTransports';
import {DecodingVideoSource} from '../video/DecodingVideoSource';
import type {VideoDecoder} from '../video/VideoDecoder';
import type {VideoSource} from '../video/VideoSource';
import type {CameraServices} from './Services';

export function createCameraServices(
  cameraLink: CameraLink,
  videoSource: VideoSource,
): CameraServices {
  cameraLink.events.on('accessUnit', data => videoSource.pushAccessUnit(data));
  cameraLink.events.on('videoDiscontinuity', () =>
    videoSource.markDiscontinuity(),
  );
  const control = new CameraController(cameraLink);
  const connection = new ConnectionMachine({
    link: cameraLink,
    video: videoSource,
    control,
  });
  return {cameraLink, videoSource, control, connection};
}

export function createOsmoServices(
  transports: OsmoTransports,
  decoder: VideoDecoder,
): CameraServices {
  const cameraLink = new OsmoCameraLink(transports);
  const videoSource = new DecodingVideoSource(decoder, () =>
    cameraLink.requestKeyframe(),
  );
  return createCameraServices(cameraLink, videoSource);
}
