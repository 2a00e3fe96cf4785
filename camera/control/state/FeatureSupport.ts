import type {CommandResult} from '../../CameraLink';
import type {CameraFeature} from '../CameraControl';
import {isFailure} from '../commandResult';
import type {StatePublisher} from './StatePublisher';

/** Reports failed commands, and remembers the features that the camera does not support. */
export class FeatureSupport {
  constructor(private readonly publisher: StatePublisher) {}

  isSupported(feature: CameraFeature): boolean {
    return !this.publisher.getState().unsupportedFeatures.includes(feature);
  }

  /** Only `unsupported` disables the feature: every other failure depends on the camera's state. */
  reportResult(feature: CameraFeature, result: CommandResult): void {
    if (!isFailure(result) || !this.isSupported(feature)) {
      return;
    }
    if (result === 'unsupported') {
      const {unsupportedFeatures} = this.publisher.getState();
      this.publisher.setOverrides('features', {
        unsupportedFeatures: [...unsupportedFeatures, feature],
      });
    }
    this.publisher.publishNotice({type: 'commandFailed', feature, result});
  }

  resetFeatures(): void {
    this.publisher.setOverrides('features', {});
  }
}
