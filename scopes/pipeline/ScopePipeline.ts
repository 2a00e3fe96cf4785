import type {SkImage} from '@shopify/react-native-skia';
import type {SharedValue} from 'react-native-reanimated';

import type {Subscribable, Unsubscribe} from '../../helpers/events';
import {startRateLoop} from '../../helpers/rateLoop';
import type {ScopeBitmaps, ScopeKind, ScopeWorker} from '../ScopeWorker';
import {FrameSampler} from './FrameSampler';
import {publishBitmap} from './publishBitmap';

const JOB_PERIOD_MS = 1000 / 15;

type SharedImage = SharedValue<SkImage | null>;

interface FrameSource {
  readonly frame: SharedImage;
  readonly events: Subscribable<{frame: () => void}>;
}

/**
 * Turns the newest frame into scope images, one job at a time, while any output is attached.
 * The JS thread only passes buffers between the UI runtime and the worker.
 */
export class ScopePipeline {
  private readonly outputs = new Map<ScopeKind, SharedImage>();
  private readonly sampler: FrameSampler;
  private subscriptions: Unsubscribe[] = [];
  private areOutputsStale = false;
  private isJobRunning = false;

  constructor(
    private readonly source: FrameSource,
    private readonly worker: ScopeWorker,
  ) {
    this.sampler = new FrameSampler(source.frame);
  }

  /** Keeps the image of scope `kind` in `output`. The returned function clears and disposes it. */
  attachOutput(kind: ScopeKind, output: SharedImage): Unsubscribe {
    if (this.outputs.size === 0) {
      this.startLoop();
    }
    this.outputs.set(kind, output);
    this.areOutputsStale = true;
    return () => {
      this.outputs.delete(kind);
      publishBitmap(output, null);
      if (this.outputs.size === 0) {
        this.stopLoop();
      }
    };
  }

  private startLoop(): void {
    this.subscriptions = [
      this.source.events.on('frame', () => {
        this.areOutputsStale = true;
      }),
      startRateLoop(JOB_PERIOD_MS, () => {
        if (this.areOutputsStale && !this.isJobRunning) {
          this.runJob();
        }
      }),
    ];
  }

  private stopLoop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.sampler.releaseSurface();
  }

  private async runJob(): Promise<void> {
    this.isJobRunning = true;
    this.areOutputsStale = false;
    const bitmaps = await this.computeBitmaps();
    this.outputs.forEach((output, kind) =>
      publishBitmap(output, bitmaps && bitmaps[kind]),
    );
    this.isJobRunning = false;
  }

  /** A failure yields null, which clears the scopes: an old trace must not look current. */
  private async computeBitmaps(): Promise<ScopeBitmaps | null> {
    try {
      const frame = await this.sampler.sampleFrame();
      const kinds = [...this.outputs.keys()];
      return frame && (await this.worker.computeScopes(frame, kinds));
    } catch (error) {
      console.warn(`Scope job failed: ${error}`);
      return null;
    }
  }
}
