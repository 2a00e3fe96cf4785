import {encodeRequest, type DumlRequest} from '../duml/request';

/** The camera loses writes that follow each other more closely. */
const WRITE_INTERVAL_MS = 120;

interface QueuedRequest extends DumlRequest {
  sequence: number;
}

/** Paces BLE writes. Stops go first, and a queued value gives way to a newer one or to its stop. */
export class BleWriteQueue {
  private stops: QueuedRequest[] = [];
  private requests: QueuedRequest[] = [];
  /** The rest of a frame that is longer than one write. */
  private unwrittenBytes: Uint8Array = new Uint8Array(0);
  private nextWriteAtMs = -Infinity;
  private isCommandInFlight = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private onDrained: (() => void) | null = null;

  constructor(
    private readonly maximumWriteLength: number,
    private readonly writeValue: (value: Uint8Array) => void,
  ) {}

  enqueueRequest(request: DumlRequest, sequence: number): void {
    const {coalescingKey, command, isStop} = request;
    const isObsolete = (queued: DumlRequest): boolean =>
      coalescingKey !== undefined && queued.coalescingKey === coalescingKey;
    if (isStop) {
      this.requests = this.requests.filter(queued => !isObsolete(queued));
      replaceOrAppend(
        this.stops,
        {...request, sequence},
        queued => queued.command === command,
      );
    } else {
      replaceOrAppend(this.requests, {...request, sequence}, isObsolete);
    }
    this.writeIfDue();
  }

  /** Writes the next value if the interval has passed. Safe to call at any time. */
  writeIfDue(): void {
    clearTimeout(this.timer);
    if (performance.now() >= this.nextWriteAtMs) {
      this.writeNextValue();
    }
    // A write without response needs time to leave the radio, so a drain waits one more interval.
    const isFlushing = this.onDrained !== null && this.isCommandInFlight;
    if (isFlushing || !this.isEmpty()) {
      const delayMs = Math.ceil(this.nextWriteAtMs - performance.now());
      this.timer = setTimeout(() => this.writeIfDue(), delayMs);
    } else {
      this.onDrained?.();
      this.onDrained = null;
    }
  }

  /** Removes the queued motion and setting values. Stops stay. */
  discardValues(): void {
    this.requests = this.requests.filter(queued => !queued.coalescingKey);
  }

  /** Writes the queued stops and values, drops everything else, then calls `onDrained`. */
  drain(onDrained: () => void): void {
    this.requests = this.requests.filter(queued => queued.coalescingKey);
    this.onDrained = onDrained;
    this.writeIfDue();
  }

  clear(): void {
    this.stops = [];
    this.requests = [];
    this.unwrittenBytes = new Uint8Array(0);
    this.isCommandInFlight = false;
    this.writeIfDue();
  }

  private isEmpty(): boolean {
    return (
      this.stops.length + this.requests.length + this.unwrittenBytes.length ===
      0
    );
  }

  private writeNextValue(): void {
    if (this.unwrittenBytes.length === 0) {
      const request = this.stops.shift() ?? this.requests.shift();
      this.isCommandInFlight = request?.coalescingKey !== undefined;
      if (!request) {
        return;
      }
      this.unwrittenBytes = encodeRequest(request, request.sequence);
    }
    const value = this.unwrittenBytes.slice(0, this.maximumWriteLength);
    this.unwrittenBytes = this.unwrittenBytes.subarray(value.length);
    this.nextWriteAtMs = performance.now() + WRITE_INTERVAL_MS;
    this.writeValue(value);
  }
}

/** Replacing in position keeps a continuous stream of one command from starving the others. */
function replaceOrAppend(
  queue: QueuedRequest[],
  request: QueuedRequest,
  isReplaced: (queued: QueuedRequest) => boolean,
): void {
  const index = queue.findIndex(isReplaced);
  queue[index === -1 ? queue.length : index] = request;
}
