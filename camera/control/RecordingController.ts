import type {ControlContext} from './ControlContext';

/** Starts and stops the recording. The state is `starting` or `stopping` until the camera reports another. */
export class RecordingController {
  constructor(private readonly context: ControlContext) {
    context.link.events.on('telemetry', ({recordState}) => {
      if (recordState !== undefined) {
        context.pendingSettings.discardChange('record');
      }
    });
  }

  /** Does nothing during a transition, so that a double tap cannot end the take that it started. */
  toggleRecording(): void {
    const {features, publisher} = this.context;
    const {recordState, hasStorage} = publisher.getState();
    if (recordState === 'recording') {
      this.setRecording(false);
    } else if (recordState === 'idle' && hasStorage === false) {
      features.reportResult('record', 'cardMissing');
    } else if (recordState === 'idle') {
      this.setRecording(true);
    }
  }

  private setRecording(isRecording: boolean): void {
    this.context.pendingSettings.applyChange({
      feature: 'record',
      fields: {recordState: isRecording ? 'starting' : 'stopping'},
      isConfirmedBy: ({recordState}) =>
        recordState === (isRecording ? 'recording' : 'idle'),
      sendCommand: () => this.context.link.setRecording(isRecording),
    });
  }
}
