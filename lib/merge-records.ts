import {
  DEFAULT_RECORDS,
  type RecordName,
  type Records,
  type Settings,
} from "./records";
import { upsertById } from "./upsert";

function mergeLists<Item extends { id: string }>(
  stored: Item[],
  inMemory: Item[],
): Item[] {
  return inMemory.reduce(upsertById, stored);
}

function mergeNullables<Item>(
  stored: Item | null,
  inMemory: Item | null,
): Item | null {
  return inMemory ?? stored;
}

function mergeSettings(stored: Settings, inMemory: Settings): Settings {
  const changedEntries = Object.entries(inMemory).filter(
    ([field, value]) =>
      value !== DEFAULT_RECORDS.settings[field as keyof Settings],
  );
  return changedEntries.length === 0
    ? stored
    : { ...stored, ...Object.fromEntries(changedEntries) };
}

const MERGE_FUNCTIONS: {
  [Name in RecordName]: (
    stored: Records[Name],
    inMemory: Records[Name],
  ) => Records[Name];
} = {
  selection: mergeNullables,
  schedules: mergeLists,
  settings: mergeSettings,
  sits: mergeLists,
  grant: mergeNullables,
};

/**
 * Combines a value just read from storage with the changes made to the defaults
 * while it was unreadable. Returns `stored` itself if `inMemory` is the default.
 */
export function mergeRecord<Name extends RecordName>(
  name: Name,
  stored: Records[Name],
  inMemory: Records[Name],
): Records[Name] {
  return MERGE_FUNCTIONS[name](stored, inMemory);
}
