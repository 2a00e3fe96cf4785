import {decodeDumlFrame} from '../../../camera/osmo/duml/frame';
import {DATA_OFFSET, DATAGRAM_TYPES, TYPE_OFFSET} from '../codecs/datagrams';
import {decodeCommand} from '../codecs/decodeCommand';
import type {CommandName} from '../commands';
import {MODEL_PROFILES} from '../profiles';
import type {RandomSource} from '../random';
import type {PhoneConditions} from './conditions';

/** A reordered datagram waits this long, at most, for another one to overtake it. */
const REORDER_TIMEOUT_MS = 5;

type DatagramHandler = (datagram: Uint8Array) => void;

/** A datagram type, the name of the command that the datagram carries, or a predicate. */
export type DatagramSelector =
  | keyof typeof DATAGRAM_TYPES
  | CommandName
  | ((datagram: Uint8Array) => boolean);

function matchesSelector(
  datagram: Uint8Array,
  selector: DatagramSelector,
): boolean {
  if (typeof selector === 'function') {
    return selector(datagram);
  }
  const type = datagram[TYPE_OFFSET];
  if (selector in DATAGRAM_TYPES) {
    return type === DATAGRAM_TYPES[selector as keyof typeof DATAGRAM_TYPES];
  }
  const frame =
    type === DATAGRAM_TYPES.command
      ? decodeDumlFrame(datagram.subarray(DATA_OFFSET))
      : null;
  return (
    frame !== null &&
    decodeCommand(frame, MODEL_PROFILES['Pocket 4 Pro']).name === selector
  );
}

/** Applies the phone's conditions to the datagrams between it and a camera. */
export class RadioPath {
  private readonly pendingDrops: DatagramSelector[] = [];

  constructor(
    private readonly conditions: PhoneConditions,
    private readonly random: RandomSource,
  ) {}

  dropNextDatagram(selector: DatagramSelector): void {
    this.pendingDrops.push(selector);
  }

  /** Returns the sending end of one direction of one socket. */
  createChannel(receive: DatagramHandler): DatagramHandler {
    const {conditions} = this;
    let held: {
      datagram: Uint8Array;
      timer: ReturnType<typeof setTimeout>;
    } | null = null;

    const deliverDatagram = (datagram: Uint8Array): void => {
      if (conditions.latencyMs > 0) {
        setTimeout(() => receive(datagram), conditions.latencyMs);
      } else {
        receive(datagram);
      }
    };
    const releaseHeldDatagram = (): void => {
      if (held) {
        const {datagram, timer} = held;
        held = null;
        clearTimeout(timer);
        deliverDatagram(datagram);
      }
    };

    return datagram => {
      if (this.isLost(datagram)) {
        return;
      }
      if (!held && this.drawEvent(conditions.reorderRate)) {
        held = {
          datagram,
          timer: setTimeout(releaseHeldDatagram, REORDER_TIMEOUT_MS),
        };
        return;
      }
      if (this.drawEvent(conditions.duplicateRate)) {
        deliverDatagram(datagram.slice());
      }
      deliverDatagram(datagram);
      releaseHeldDatagram();
    };
  }

  private isLost(datagram: Uint8Array): boolean {
    const {conditions, pendingDrops} = this;
    if (
      conditions.isOutage ||
      conditions.isUdpBlocked ||
      conditions.isLocalNetworkDenied
    ) {
      return true;
    }
    const dropIndex = pendingDrops.findIndex(selector =>
      matchesSelector(datagram, selector),
    );
    if (dropIndex >= 0) {
      pendingDrops.splice(dropIndex, 1);
      return true;
    }
    const isVideo = datagram[TYPE_OFFSET] === DATAGRAM_TYPES.video;
    return this.drawEvent(
      isVideo ? conditions.videoLossRate : conditions.lossRate,
    );
  }

  private drawEvent(probability: number): boolean {
    return probability > 0 && this.random() < probability;
  }
}
