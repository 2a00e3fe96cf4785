import type {ColorMode} from '../../camera/telemetry';
import type {CameraModel} from '../../camera/types';
import type {VideoCodec} from '../../video/VideoDecoder';
import {CodeTable} from './codecs/codes';
import type {VideoFormat} from './settings';

export interface ModelProfile {
  defaultId: string;
  defaultName: string;
  defaultFormat: VideoFormat;
  isVerified: boolean;
  rssiDbm: number;
  /** Hex, starting with the company id. */
  manufacturerData: string;
  codec: VideoCodec;
  /** Shorter payloads, fewer capability lists, and its own faults in timed moves and live view. */
  hasPocket3Firmware: boolean;
  /** Native pitch is 180° - tilt + this offset while the handle is upright. */
  pitchOffsetDegrees: number;
  maximumZoom: number;
  maximumZoomByFormat: Partial<Record<VideoFormat, number>>;
  /** The zoom factor of the second lens, or null on a model with one lens. */
  telephotoZoom: number | null;
  isoValues: readonly number[];
  shortestShutterSeconds: number;
  colorModes: CodeTable<ColorMode>;
}

const POCKET_4_PRO: ModelProfile = {
  defaultId: '02:00:00:00:4B:01',
  defaultName: 'Studio Left',
  defaultFormat: '4K',
  isVerified: true,
  rssiDbm: -48,
  manufacturerData: 'aa08000000ee000400000020da000010',
  codec: 'hevc',
  hasPocket3Firmware: false,
  pitchOffsetDegrees: 0.4,
  maximumZoom: 12,
  maximumZoomByFormat: {},
  telephotoZoom: 3,
  isoValues: [100, 200, 400, 800, 1600, 3200, 6400, 12800, 25600],
  shortestShutterSeconds: 1 / 16000,
  colorModes: new CodeTable<ColorMode>([
    ['Normal', 0x3f],
    ['HDR', 0x3c],
    ['D-Log', 0x17],
    ['D-Log2', 0x41],
  ]),
};

export const MODEL_PROFILES: Record<CameraModel, ModelProfile> = {
  'Pocket 4 Pro': POCKET_4_PRO,
  'Pocket 4': {
    ...POCKET_4_PRO,
    defaultId: '02:00:00:00:4A:02',
    defaultName: 'Travel Cam',
    isVerified: false,
    rssiDbm: -66,
    manufacturerData: 'aa0821008058b858000000',
    maximumZoom: 4,
    telephotoZoom: null,
    colorModes: new CodeTable<ColorMode>([
      ['Normal', 0x3f],
      ['HDR', 0x3c],
      ['D-Log', 0x17],
    ]),
  },
  'Pocket 3': {
    defaultId: '02:00:00:00:7C:1E',
    defaultName: 'OsmoPocket3-7C1E',
    defaultFormat: '1080p',
    isVerified: false,
    rssiDbm: -78,
    manufacturerData: 'aa0820008058b858000000',
    codec: 'h264',
    hasPocket3Firmware: true,
    pitchOffsetDegrees: 2.4,
    maximumZoom: 4,
    maximumZoomByFormat: {
      '2.7K': 3,
      'portrait 2.7K': 3,
      'square 2160p': 3,
      '4K': 2,
      'portrait 3K': 2,
      'square 3K': 2,
    },
    telephotoZoom: null,
    isoValues: [50, 100, 200, 400, 800, 1600, 3200, 6400],
    shortestShutterSeconds: 1 / 8000,
    colorModes: new CodeTable<ColorMode>([
      ['Normal', 0x00],
      ['HLG', 0x3c],
      ['D-Log M', 0x3d],
    ]),
  },
};
