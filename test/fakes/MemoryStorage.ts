import type {KeyValueStorage} from '../../services/device';

export class MemoryStorage implements KeyValueStorage {
  readonly items: Map<string, string>;
  isReadFailing = false;
  isWriteFailing = false;

  constructor(items: Record<string, string> = {}) {
    this.items = new Map(Object.entries(items));
  }

  async getItem(key: string): Promise<string | null> {
    if (this.isReadFailing) {
      throw new Error(`Reading key ${key} failed`);
    }
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertWritable(key);
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.assertWritable(key);
    this.items.delete(key);
  }

  private assertWritable(key: string): void {
    if (this.isWriteFailing) {
      throw new Error(`Writing key ${key} failed`);
    }
  }
}
