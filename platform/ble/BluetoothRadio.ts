import {createNanoEvents} from 'nanoevents';
import {BleManager, State} from 'react-native-ble-plx';

import {LinkError} from '../../camera/LinkError';
import {waitForValue} from '../../helpers/async';

const STATE_TIMEOUT_MS = 3000;
const TRANSIENT_STATES = [State.Unknown, State.Resetting];

/** Owns the app's BleManager, and creates it on first use because that opens the iOS prompt. */
export class BluetoothRadio {
  /** `stateChange` is emitted only once the manager exists. */
  readonly events = createNanoEvents<{stateChange: () => void}>();
  private manager: BleManager | null = null;

  /** Resolves with Unknown when the radio stays in a transient state for 3 s. */
  async waitForState(
    signal: AbortSignal = new AbortController().signal,
  ): Promise<State> {
    const stableState = await waitForValue<State>(
      reportState => {
        const subscription = this.getManager().onStateChange(state => {
          if (!TRANSIENT_STATES.includes(state)) {
            reportState(state);
          }
        }, true);
        return () => subscription.remove();
      },
      {signal, timeoutMs: STATE_TIMEOUT_MS},
    );
    return stableState ?? State.Unknown;
  }

  /** Rejects with LinkError unless the radio is on. */
  async getReadyManager(signal: AbortSignal): Promise<BleManager> {
    const state = await this.waitForState(signal);
    if (state !== State.PoweredOn) {
      throw new LinkError(
        state === State.Unauthorized ? 'bluetoothDenied' : 'bluetoothOff',
        `The Bluetooth state is ${state}`,
      );
    }
    return this.getManager();
  }

  private getManager(): BleManager {
    if (this.manager === null) {
      this.manager = new BleManager();
      this.manager.onStateChange(() => this.events.emit('stateChange'));
    }
    return this.manager;
  }
}
