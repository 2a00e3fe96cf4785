import type {KeyValueStorage} from '../../services/device';
import type {StorageFault} from '../storageFaults';
import {type DecodedRecord, decodeRecord, encodeRecord} from './recordCodec';
import type {RecordName, RecordValue} from './records';

const WRITE_RETRY_DELAY_MS = 5000;

/** Never called synchronously, because redux-persist uses its storage from inside a reducer. */
export type FaultListener = (
  name: RecordName,
  fault: StorageFault | null,
) => void;

/** One storage item. No method rejects: a failure goes to `onFault`, and a failed write is retried. */
export class StoredRecord {
  private readonly key: string;
  private fault: StorageFault | null = null;
  /** What storage holds; undefined when a failed read or write left that unknown. */
  private storedText: string | null | undefined;
  private latestText: string | null = null;
  private writeQueue = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly name: RecordName,
    private readonly storage: KeyValueStorage,
    private readonly onFault: FaultListener,
  ) {
    this.key = `panbar:${name}`;
  }

  async readValue(): Promise<RecordValue> {
    const {value, fault} = await this.readRecord();
    this.setFault(fault);
    return value;
  }

  async writeValue(value: RecordValue): Promise<void> {
    // The state holds defaults in place of such a record, and they must not replace the user's data.
    if (this.fault !== 'readFailed' && this.fault !== 'newerVersion') {
      await this.enqueueWrite(value === null ? null : encodeRecord(value));
    }
  }

  /** Also removes a record that `writeValue` protects. */
  async removeValue(): Promise<void> {
    await this.enqueueWrite(null);
    if (this.storedText === null) {
      this.setFault(null);
    }
  }

  private async readRecord(): Promise<DecodedRecord> {
    try {
      this.storedText = await this.storage.getItem(this.key);
    } catch {
      return {value: null, fault: 'readFailed'};
    }
    return this.storedText === null
      ? {value: null, fault: null}
      : decodeRecord(this.name, this.storedText);
  }

  private enqueueWrite(text: string | null): Promise<void> {
    this.latestText = text;
    this.writeQueue = this.writeQueue.then(() => this.writeLatestText());
    return this.writeQueue;
  }

  private async writeLatestText(): Promise<void> {
    const text = this.latestText;
    if (text === this.storedText) {
      return;
    }
    clearTimeout(this.retryTimer);
    try {
      await (text === null
        ? this.storage.removeItem(this.key)
        : this.storage.setItem(this.key, text));
      this.storedText = text;
      if (this.fault === 'writeFailed') {
        this.setFault(null);
      }
    } catch {
      this.storedText = undefined;
      this.retryTimer = setTimeout(
        () => this.enqueueWrite(this.latestText),
        WRITE_RETRY_DELAY_MS,
      );
      this.setFault('writeFailed');
    }
  }

  private setFault(fault: StorageFault | null): void {
    if (fault !== this.fault) {
      this.fault = fault;
      this.onFault(this.name, fault);
    }
  }
}
