import type {CameraBody} from '../body/CameraBody';

const IDLE_TIMEOUT_MS = 10000;

/** The camera's Wi-Fi network. It stops after 10 s without a client. */
export class AccessPoint {
  password = '';
  hasClient = false;
  private visibleFromMs = Infinity;
  private stopsAtMs = -Infinity;

  constructor(private readonly body: CameraBody, public ssid: string) {
    this.resetPassword();
  }

  isStarted(): boolean {
    return this.hasClient || performance.now() < this.stopsAtMs;
  }

  isVisible(): boolean {
    return this.isStarted() && performance.now() >= this.visibleFromMs;
  }

  start(): void {
    const nowMs = performance.now();
    if (!this.isStarted()) {
      this.visibleFromMs = nowMs + this.body.faults.accessPointDelayMs;
    }
    this.stopsAtMs = Math.max(nowMs, this.visibleFromMs) + IDLE_TIMEOUT_MS;
  }

  stop(): void {
    this.hasClient = false;
    this.stopsAtMs = -Infinity;
  }

  /** Returns false when `password` is wrong. */
  addClient(password: string): boolean {
    this.hasClient = password === this.password;
    return this.hasClient;
  }

  removeClient(): void {
    if (this.hasClient) {
      this.hasClient = false;
      this.stopsAtMs = performance.now() + IDLE_TIMEOUT_MS;
    }
  }

  /** The camera's Wi-Fi reset: stops the network and draws a new password. */
  resetPassword(): void {
    this.stop();
    this.password = Math.floor(this.body.random() * 36 ** 10)
      .toString(36)
      .padStart(10, '0');
  }
}
