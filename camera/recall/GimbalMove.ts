import type {ReceivedAttitude} from '../control/gimbal/AttitudeMonitor';

export interface MoveStatus {
  phase: 'moving' | 'arrived' | 'failed';
  /** An estimate for the present, ahead of the reports. */
  remainingDegrees: number;
}

/** A strategy that brings the gimbal to one attitude. */
export interface GimbalMove {
  /** Called at the command rate. Sends the commands that are due. */
  advanceMove(report: ReceivedAttitude): MoveStatus;
}
