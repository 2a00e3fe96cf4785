import {startRateLoop} from '../../helpers/rateLoop';

/** The timers of one connection or component, so that closing it cancels all of them. */
export class TimerGroup {
  private readonly cancelFunctions = new Set<() => void>();

  scheduleOnce(delayMs: number, callback: () => void): () => void {
    const cancelTimer = (): void => {
      clearTimeout(timer);
      this.cancelFunctions.delete(cancelTimer);
    };
    const timer = setTimeout(() => {
      this.cancelFunctions.delete(cancelTimer);
      callback();
    }, delayMs);
    this.cancelFunctions.add(cancelTimer);
    return cancelTimer;
  }

  scheduleRepeating(periodMs: number, callback: () => void): void {
    this.cancelFunctions.add(startRateLoop(periodMs, callback));
  }

  cancelAll(): void {
    this.cancelFunctions.forEach(cancelTimer => cancelTimer());
    this.cancelFunctions.clear();
  }
}
