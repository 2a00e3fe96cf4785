import {
  getNextSequence,
  SEQUENCE_STEP,
  subtractSequences,
} from '../datalink/sequence';

const GAP_TIMEOUT_MS = 50;
const MAXIMUM_BUFFERED_COUNT = 16;
const MAXIMUM_JUMP = 64 * SEQUENCE_STEP;

interface FragmentSink {
  pushFragment(data: Uint8Array): void;
  /** Fragments are missing before the next one. */
  handleLoss(): void;
}

/** Passes video fragments on in sequence order, without duplicates, and decides when a gap is a loss. */
export class ReorderBuffer {
  /** The fragments behind a gap, by sequence, in order of arrival. */
  private readonly fragments = new Map<
    number,
    {data: Uint8Array; receivedAtMs: number}
  >();
  private isFirstFragment = true;
  private gapTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private expectedSequence: number,
    private readonly sink: FragmentSink,
  ) {}

  pushFragment(sequence: number, data: Uint8Array): void {
    if (this.isFirstFragment) {
      this.isFirstFragment = false;
      this.alignWithStream(sequence);
    }
    const distance = subtractSequences(sequence, this.expectedSequence);
    if (distance === 0 && this.fragments.size === 0) {
      this.deliverFragment(data);
    } else if (distance >= 0 && !this.fragments.has(sequence)) {
      this.fragments.set(sequence, {data, receivedAtMs: performance.now()});
      this.deliverBufferedFragments();
      if (
        distance > MAXIMUM_JUMP ||
        this.fragments.size > MAXIMUM_BUFFERED_COUNT
      ) {
        this.skipGap();
      }
    }
  }

  clear(): void {
    clearTimeout(this.gapTimer);
    this.fragments.clear();
  }

  /** The first sequence of a stream is only inferred, so a stream that starts elsewhere is followed. */
  private alignWithStream(sequence: number): void {
    const distance = subtractSequences(sequence, this.expectedSequence);
    if (distance < 0 || distance > MAXIMUM_JUMP) {
      this.expectedSequence = sequence;
    }
  }

  private deliverFragment(data: Uint8Array): void {
    this.expectedSequence = getNextSequence(this.expectedSequence);
    this.sink.pushFragment(data);
  }

  private deliverBufferedFragments(): void {
    let fragment = this.fragments.get(this.expectedSequence);
    while (fragment) {
      this.fragments.delete(this.expectedSequence);
      this.deliverFragment(fragment.data);
      fragment = this.fragments.get(this.expectedSequence);
    }
    clearTimeout(this.gapTimer);
    const [oldestFragment] = this.fragments.values();
    if (oldestFragment) {
      const delayMs =
        oldestFragment.receivedAtMs + GAP_TIMEOUT_MS - performance.now();
      this.gapTimer = setTimeout(() => this.skipGap(), delayMs);
    }
  }

  private skipGap(): void {
    [this.expectedSequence] = Array.from(this.fragments.keys()).sort(
      subtractSequences,
    );
    this.sink.handleLoss();
    this.deliverBufferedFragments();
  }
}
