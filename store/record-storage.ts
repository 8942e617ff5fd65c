import {
  DEFAULT_RECORDS,
  RECORD_NAMES,
  type RecordName,
  type Records,
} from "@/lib/records";
import type { KeyValueStorage } from "@/lib/services";
import {
  type DecodedRecord,
  decodeRecord,
  encodeRecord,
} from "@/lib/stored-format";

export const KEY_PREFIX = "doorsill.";

/** Maps records to storage keys. Callers serialize access with `storageMutex`. */
export class RecordStorage {
  /** The value that each key is known to hold. */
  private readonly storedValues = new Map<RecordName, unknown>();
  /** Text that must be backed up before its key is overwritten. */
  private readonly corruptTexts = new Map<RecordName, string>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly createUuid: () => string,
  ) {}

  async readRecord<Name extends RecordName>(
    name: Name,
  ): Promise<DecodedRecord<Records[Name]>> {
    const text = await this.storage.getItem(KEY_PREFIX + name);
    const decoded = decodeRecord(name, text);
    if (decoded.isIntact || text === null)
      this.storedValues.set(name, decoded.data);
    else this.corruptTexts.set(name, text);
    return decoded;
  }

  /** Writes `data` unless the key already holds that same object. */
  async writeRecord(
    name: RecordName,
    data: Records[RecordName],
  ): Promise<void> {
    if (this.storedValues.get(name) === data) return;

    const corruptText = this.corruptTexts.get(name);
    if (corruptText !== undefined) {
      await this.storage.setItem(
        `${KEY_PREFIX}backup.${name}.${this.createUuid()}`,
        corruptText,
      );
      this.corruptTexts.delete(name);
    }
    await this.storage.setItem(KEY_PREFIX + name, encodeRecord(data));
    this.storedValues.set(name, data);
  }

  /** Removes the records in reverse write order, then their backups. */
  async eraseRecords(): Promise<void> {
    for (const name of [...RECORD_NAMES].reverse()) {
      await this.storage.removeItem(KEY_PREFIX + name);
      this.storedValues.set(name, DEFAULT_RECORDS[name]);
      this.corruptTexts.delete(name);
    }
    for (const key of await this.storage.getAllKeys()) {
      if (key.startsWith(KEY_PREFIX)) await this.storage.removeItem(key);
    }
  }
}
