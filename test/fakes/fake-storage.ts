import type { KeyValueStorage } from "@/lib/services";

/** In-memory storage whose reads and writes can be made to fail by key. */
export class FakeStorage implements KeyValueStorage {
  readonly unreadableKeys = new Set<string>();
  readonly unwritableKeys = new Set<string>();
  /** Each write waits for this promise before it lands. */
  writeBarrier = Promise.resolve();

  constructor(readonly entries: Record<string, string> = {}) {}

  async getItem(key: string) {
    if (this.unreadableKeys.has(key)) throw new Error(`Cannot read ${key}.`);
    return this.entries[key] ?? null;
  }

  async setItem(key: string, value: string) {
    this.assertWritable(key);
    await this.writeBarrier;
    this.entries[key] = value;
  }

  async removeItem(key: string) {
    this.assertWritable(key);
    delete this.entries[key];
  }

  async getAllKeys() {
    return Object.keys(this.entries);
  }

  /** Delays writes until the returned function is called. */
  pauseWrites() {
    let resumeWrites = () => {};
    this.writeBarrier = new Promise((resolve) => {
      resumeWrites = resolve;
    });
    return resumeWrites;
  }

  private assertWritable(key: string) {
    if (this.unwritableKeys.has(key)) throw new Error(`Cannot write ${key}.`);
  }
}
