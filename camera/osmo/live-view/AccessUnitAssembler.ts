import {createDataView} from '../../../helpers/bytes';

const HEADER_LENGTH = 16;
const LENGTH_OFFSET = 4;
const MAXIMUM_ACCESS_UNIT_LENGTH = 4 * 1024 * 1024;

export interface AccessUnitHandlers {
  onAccessUnit: (data: Uint8Array) => void;
  /** Called once for each run of lost or malformed data. */
  onLoss: () => void;
}

/** The marker 00 00 01 FF cannot occur in Annex B data, where FF is not a valid NAL header. */
function hasHeader(data: Uint8Array): boolean {
  return (
    data.length >= HEADER_LENGTH &&
    data[0] === 0x00 &&
    data[1] === 0x00 &&
    data[2] === 0x01 &&
    data[3] === 0xff
  );
}

/** Joins ordered fragments into access units, each of the length that its first fragment declares. */
export class AccessUnitAssembler {
  private accessUnit: Uint8Array | null = null;
  private filledLength = 0;
  /** False from the start or a loss until the next header: a stream can be joined in mid-picture. */
  private isSynchronized = false;

  constructor(private readonly handlers: AccessUnitHandlers) {}

  pushFragment(data: Uint8Array): void {
    if (hasHeader(data)) {
      this.startAccessUnit(createDataView(data).getUint32(LENGTH_OFFSET, true));
      this.appendData(data.subarray(HEADER_LENGTH));
    } else {
      this.appendData(data);
    }
  }

  handleLoss(): void {
    this.accessUnit = null;
    this.isSynchronized = false;
    this.handlers.onLoss();
  }

  private startAccessUnit(length: number): void {
    const isLengthValid = length > 0 && length <= MAXIMUM_ACCESS_UNIT_LENGTH;
    if (this.accessUnit || !isLengthValid) {
      this.handleLoss();
    }
    if (isLengthValid) {
      this.accessUnit = new Uint8Array(length);
      this.filledLength = 0;
      this.isSynchronized = true;
    }
  }

  private appendData(data: Uint8Array): void {
    if (!this.isSynchronized) {
      return;
    }
    const {accessUnit} = this;
    if (!accessUnit || this.filledLength + data.length > accessUnit.length) {
      this.handleLoss();
      return;
    }
    accessUnit.set(data, this.filledLength);
    this.filledLength += data.length;
    if (this.filledLength === accessUnit.length) {
      this.accessUnit = null;
      this.handlers.onAccessUnit(accessUnit);
    }
  }
}
