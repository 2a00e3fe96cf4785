import {createNanoEvents} from 'nanoevents';

import type {CameraLink} from '../CameraLink';
import type {CameraControl} from '../control/CameraControl';
import type {CameraIdentity} from '../types';
import {
  type CameraConnection,
  type CameraConnectionEvents,
  type ConnectionError,
  INITIAL_CONNECTION_STATE,
} from './CameraConnection';
import type {ConnectionEvent} from './ConnectionEvent';
import {describeState} from './describeState';
import {assertStepFailure} from './StepError';
import {establishConnection} from './tasks/establishConnection';
import {reconnectCamera, reconnectImmediately} from './tasks/reconnectCamera';
import {scanForCameras} from './tasks/scanForCameras';
import {restartVideo} from './tasks/startVideo';
import {CLOSE_DELAY_MS, suspendStream} from './tasks/suspendStream';
import type {
  CameraTarget,
  CameraTaskContext,
  TaskContext,
  VideoOutput,
} from './tasks/TaskContext';
import {applyEvent, hasConnected} from './transitions';

/** Join failures that the user resolves in the system settings, outside the app. */
const SETTINGS_ERRORS: readonly (ConnectionError | null)[] = [
  'locationDenied',
  'locationOff',
  'wifiOff',
];

interface ConnectionDependencies {
  link: CameraLink;
  video: VideoOutput;
  control: Pick<CameraControl, 'stopMotion' | 'releaseCamera'>;
}

/** Holds the state, which changes only through transitions.ts, and runs one of tasks/ at a time. */
export class ConnectionMachine implements CameraConnection {
  readonly events = createNanoEvents<CameraConnectionEvents>();
  private state = INITIAL_CONNECTION_STATE;
  private target: CameraTarget | null = null;
  private taskController = new AbortController();
  private closeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: ConnectionDependencies) {
    dependencies.link.events.on('datalinkLost', () => {
      if (this.target !== null) {
        this.target.isDatalinkOpen = false;
      }
      if (this.state.status === 'streaming' || this.isControlOnly()) {
        this.runCameraTask(reconnectCamera);
      }
    });
    dependencies.link.events.on('bluetoothLost', () => {
      if (this.isControlOnly() && !this.target?.isDatalinkOpen) {
        dependencies.control.stopMotion();
        this.runCameraTask(reconnectCamera);
      }
    });
  }

  startScan(): void {
    if (this.dispatch({type: 'scanStarted'})) {
      this.closeLink();
      this.runTask(scanForCameras);
    }
  }

  stopScan(): void {
    if (this.dispatch({type: 'scanEnded'})) {
      this.taskController.abort();
    }
  }

  connectCamera(camera: CameraIdentity, pairingId: string): void {
    this.closeLink();
    this.target = {
      camera,
      pairingId,
      isDatalinkOpen: false,
      isSuspended: false,
    };
    this.dispatch({type: 'cameraSelected', camera});
    this.runCameraTask(establishConnection);
  }

  retryConnection(): void {
    if (this.state.status !== 'failed') {
      return;
    }
    if (this.target === null) {
      this.startScan();
    } else if (hasConnected(this.state)) {
      this.runCameraTask(reconnectImmediately);
    } else {
      this.connectCamera(this.target.camera, this.target.pairingId);
    }
  }

  retryVideo(): void {
    if (this.isControlOnly()) {
      this.runCameraTask(restartVideo);
    }
  }

  disconnect(): void {
    if (this.state.isControlAvailable) {
      this.releaseTarget();
      this.closeTimer = setTimeout(() => this.closeLink(), CLOSE_DELAY_MS);
    } else {
      this.closeLink();
    }
    this.dispatch({type: 'disconnected'});
  }

  suspend(): void {
    this.stopScan();
    if (this.target === null || !hasConnected(this.state)) {
      return;
    }
    this.dependencies.control.stopMotion();
    if (this.state.status === 'streaming' || this.state.error === 'linkLost') {
      this.target.isSuspended = true;
      this.runTask(suspendStream);
    }
  }

  resume(): void {
    if (this.target?.isSuspended) {
      this.target.isSuspended = false;
      this.runCameraTask(reconnectImmediately);
    } else if (SETTINGS_ERRORS.includes(this.state.controlOnlyCause)) {
      this.retryVideo();
    }
  }

  private isControlOnly(): boolean {
    return this.state.controlOnlyCause !== null;
  }

  private releaseTarget(): void {
    this.taskController.abort();
    if (hasConnected(this.state)) {
      this.dependencies.control.releaseCamera();
    }
    this.target = null;
  }

  private closeLink(): void {
    this.releaseTarget();
    clearTimeout(this.closeTimer);
    this.dependencies.link.disconnect();
    this.dependencies.video.reset();
  }

  /** Returns whether the current phase accepted `event`. */
  private dispatch(event: ConnectionEvent): boolean {
    const previousState = this.state;
    const state = applyEvent(previousState, event);
    if (state === previousState) {
      return false;
    }
    this.state = state;
    if (describeState(state) !== describeState(previousState)) {
      this.events.emit('log', describeState(state));
    }
    this.events.emit('state', state);
    return true;
  }

  /** Aborts the running task first. A task that rejects fails the connection. */
  private runTask(task: (context: TaskContext) => Promise<void>): void {
    const {link, video} = this.dependencies;
    this.taskController.abort();
    this.taskController = new AbortController();
    const {signal} = this.taskController;
    task({
      link,
      video,
      signal,
      events: this.events,
      getState: () => this.state,
      dispatch: event => {
        if (!signal.aborted) {
          this.dispatch(event);
        }
      },
    }).catch((error: unknown) => {
      if (!signal.aborted) {
        assertStepFailure(error);
        this.events.emit('log', error.message);
        link.disconnect();
        this.dispatch({type: 'errorOccurred', error: error.code});
      }
    });
  }

  private runCameraTask(
    task: (context: CameraTaskContext) => Promise<void>,
  ): void {
    const {target} = this;
    if (target !== null) {
      this.runTask(context => task({...context, target}));
    }
  }
}
