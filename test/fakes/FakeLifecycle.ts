import {createNanoEvents} from 'nanoevents';

import type {Unsubscribe} from '../../helpers/events';
import type {AppLifecycle, AppVisibility} from '../../services/device';

type VisibilityListener = (visibility: AppVisibility) => void;

export class FakeLifecycle implements AppLifecycle {
  private readonly events = createNanoEvents<{
    visibility: VisibilityListener;
  }>();
  private backListeners: (() => boolean)[] = [];

  setVisibility(visibility: AppVisibility): void {
    this.events.emit('visibility', visibility);
  }

  /** Returns whether a listener consumed the press. */
  pressBack(): boolean {
    return this.backListeners.some(listener => listener());
  }

  subscribeToVisibility(listener: VisibilityListener): Unsubscribe {
    return this.events.on('visibility', listener);
  }

  subscribeToBackPress(listener: () => boolean): Unsubscribe {
    this.backListeners = [listener, ...this.backListeners];
    return () => {
      this.backListeners = this.backListeners.filter(
        other => other !== listener,
      );
    };
  }
}
