import type {DumlRequest} from '../duml/request';
import type {RequestOutcome} from './RequestDispatcher';

const SETTING_INTERVAL_MS = 100;

type CoalescingKey = DumlRequest['coalescingKey'];

interface DeferredSetting {
  request: DumlRequest;
  resolve: (outcome: RequestOutcome | Promise<RequestOutcome>) => void;
  timer: ReturnType<typeof setTimeout>;
}

/** Sends at most one value of each setting per 100 ms. Of the values in between, the newest wins. */
export class SettingThrottle {
  private readonly sentAtMs = new Map<CoalescingKey, number>();
  private readonly deferredSettings = new Map<CoalescingKey, DeferredSetting>();

  constructor(
    private readonly fetchOutcome: (
      request: DumlRequest,
    ) => Promise<RequestOutcome>,
  ) {}

  submitRequest(request: DumlRequest): Promise<RequestOutcome> {
    const key = request.coalescingKey;
    this.removeDeferredSetting(key)?.resolve('superseded');
    const delayMs =
      (this.sentAtMs.get(key) ?? -Infinity) +
      SETTING_INTERVAL_MS -
      performance.now();
    if (delayMs <= 0) {
      return this.sendRequest(request);
    }
    return new Promise(resolve => {
      const timer = setTimeout(() => this.sendDeferredSetting(key), delayMs);
      this.deferredSettings.set(key, {request, resolve, timer});
    });
  }

  /** Sends every deferred value in the calling tick. */
  flush(): void {
    this.deferredSettings.forEach((_, key) => this.sendDeferredSetting(key));
  }

  private sendRequest(request: DumlRequest): Promise<RequestOutcome> {
    this.sentAtMs.set(request.coalescingKey, performance.now());
    return this.fetchOutcome(request);
  }

  private sendDeferredSetting(key: CoalescingKey): void {
    const setting = this.removeDeferredSetting(key);
    setting?.resolve(this.sendRequest(setting.request));
  }

  private removeDeferredSetting(
    key: CoalescingKey,
  ): DeferredSetting | undefined {
    const setting = this.deferredSettings.get(key);
    clearTimeout(setting?.timer);
    this.deferredSettings.delete(key);
    return setting;
  }
}
