import {createDataView} from '../../../helpers/bytes';
import {splitBytes} from '../codecs/bytes';
import type {RandomSource} from '../random';

const PICTURE_MARKER = [0x00, 0x00, 0x01, 0xff];
const PICTURE_HEADER_LENGTH = 16;
const FRAGMENT_LENGTH = 1452;
const FRAGMENTS_PER_GROUP = 63;
const TIMESTAMP_TICKS_PER_MS = 2.5;

export interface Fragment {
  /** Datagram bytes 16 to 18: group number, fragment count and fragment index. */
  groupFields: readonly number[];
  data: Uint8Array;
}

export class Fragmenter {
  private groupNumber = 0;

  constructor(private readonly random: RandomSource) {}

  splitAccessUnit(accessUnit: Uint8Array): Fragment[] {
    const picture = new Uint8Array(PICTURE_HEADER_LENGTH + accessUnit.length);
    const view = createDataView(picture);
    picture.set(PICTURE_MARKER);
    view.setUint32(4, accessUnit.length, true);
    view.setUint32(8, this.random() * 2 ** 32, true);
    view.setUint32(12, performance.now() * TIMESTAMP_TICKS_PER_MS, true);
    picture.set(accessUnit, PICTURE_HEADER_LENGTH);
    return splitBytes(picture, FRAGMENT_LENGTH * FRAGMENTS_PER_GROUP).flatMap(
      group => this.splitGroup(group),
    );
  }

  private splitGroup(group: Uint8Array): Fragment[] {
    this.groupNumber = (this.groupNumber + 1) & 0xff;
    const parts = splitBytes(group, FRAGMENT_LENGTH);
    const unknownBits = (this.random() * 8) << 5;
    return parts.map((data, index) => ({
      groupFields: [
        this.groupNumber,
        ((index & 1) << 7) | parts.length,
        unknownBits | (index >> 1),
      ],
      data,
    }));
  }
}
