import {createNanoEvents} from 'nanoevents';

import type {CameraLink} from '../../CameraLink';
import {
  INITIAL_CAMERA_STATE,
  type CameraControlEvents,
  type CameraState,
  type ControlNotice,
} from '../CameraControl';

type OverrideSource = 'pendingSettings' | 'aeAfLock' | 'tracking' | 'features';

const STATE_FIELDS = Object.keys(INITIAL_CAMERA_STATE) as (keyof CameraState)[];

/** Merges the telemetry with the fields that the control's parts override, and emits the result. */
export class StatePublisher {
  readonly events = createNanoEvents<CameraControlEvents>();
  private readonly overrides: Partial<
    Record<OverrideSource, Partial<CameraState>>
  > = {};
  private state: CameraState;

  constructor(private readonly link: CameraLink) {
    this.state = this.mergeState();
    link.events.on('telemetry', () => this.publishState());
  }

  getState(): CameraState {
    return this.state;
  }

  /** Replaces every field that `source` set before. */
  setOverrides(source: OverrideSource, fields: Partial<CameraState>): void {
    this.overrides[source] = fields;
    this.publishState();
  }

  publishNotice(notice: ControlNotice): void {
    this.events.emit('notice', notice);
  }

  private publishState(): void {
    const state = this.mergeState();
    if (STATE_FIELDS.some(field => state[field] !== this.state[field])) {
      this.state = state;
      this.events.emit('state', state);
    }
  }

  private mergeState(): CameraState {
    const telemetry = this.link.getTelemetry();
    const {recordState} = telemetry;
    return {
      ...INITIAL_CAMERA_STATE,
      ...telemetry,
      recording: recordState === 'recording' || recordState === 'stopping',
      ...this.overrides.pendingSettings,
      // After the pending settings: the lock hides the mode changes that emulate it.
      ...this.overrides.aeAfLock,
      ...this.overrides.tracking,
      ...this.overrides.features,
    };
  }
}
