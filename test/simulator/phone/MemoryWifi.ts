import {LinkError} from '../../../camera/LinkError';
import type {
  WifiClient,
  WifiCredentials,
} from '../../../camera/osmo/datalink/network';
import {ignoreAbortError, waitForDelay} from '../../../helpers/async';
import type {CameraSimulator} from '../CameraSimulator';
import type {AccessPoint} from '../link/AccessPoint';
import type {PhoneConditions} from './conditions';

const SCAN_PERIOD_MS = 500;

export class MemoryWifi implements WifiClient {
  private pendingJoin: AbortController | null = null;

  constructor(
    private readonly cameras: readonly CameraSimulator[],
    private readonly conditions: PhoneConditions,
  ) {}

  getJoinedCamera(): CameraSimulator | undefined {
    return this.cameras.find(camera => camera.accessPoint.hasClient);
  }

  async joinNetwork(
    {ssid, password}: WifiCredentials,
    timeoutMs: number,
  ): Promise<void> {
    const {wifiError} = this.conditions;
    const accessPoint = await this.findNetwork(ssid, wifiError ? 0 : timeoutMs);
    const createError = (code: LinkError['code']): LinkError =>
      new LinkError(code, `Joining the network "${ssid}" failed`);
    if (wifiError && wifiError !== 'wifiUnconfirmed') {
      throw createError(wifiError);
    }
    if (!accessPoint) {
      throw createError('wifiNotFound');
    }
    this.getJoinedCamera()?.accessPoint.removeClient();
    if (!accessPoint.addClient(password)) {
      throw createError('wifiFailed');
    }
    if (wifiError) {
      throw createError(wifiError);
    }
  }

  leaveNetwork(ssid: string): void {
    this.pendingJoin?.abort();
    this.getAccessPoint(ssid)?.removeClient();
  }

  async checkLocalNetworkDenied(): Promise<boolean> {
    return this.conditions.isLocalNetworkDenied;
  }

  private getAccessPoint(ssid: string): AccessPoint | undefined {
    return this.cameras.find(camera => camera.accessPoint.ssid === ssid)
      ?.accessPoint;
  }

  /** Resolves with null after `timeoutMs`, or when the join is abandoned. */
  private async findNetwork(
    ssid: string,
    timeoutMs: number,
  ): Promise<AccessPoint | null> {
    this.pendingJoin?.abort();
    this.pendingJoin = new AbortController();
    const {signal} = this.pendingJoin;
    const deadlineMs = performance.now() + timeoutMs;
    let delayMs = this.conditions.wifiJoinMs;
    do {
      await waitForDelay(delayMs, signal).catch(ignoreAbortError);
      const accessPoint = this.getAccessPoint(ssid);
      if (!signal.aborted && accessPoint?.isVisible()) {
        return accessPoint;
      }
      delayMs = Math.min(SCAN_PERIOD_MS, deadlineMs - performance.now());
    } while (!signal.aborted && delayMs > 0);
    return null;
  }
}
