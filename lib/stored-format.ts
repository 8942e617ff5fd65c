import * as v from "valibot";

import {
  DEFAULT_RECORDS,
  grantSchema,
  type RecordName,
  type Records,
  scheduleSchema,
  selectionSchema,
  type Settings,
  settingsSchema,
  sitSchema,
} from "./records";

const FORMAT_VERSION = 1;

/**
 * Captures a JSON object that has no nested object, which is true of every record. The
 * lookahead lets matches overlap, so an unbalanced quote cannot consume the next records.
 */
const FLAT_OBJECT_PATTERN = /(?=(\{(?:[^{}"]|"(?:[^"\\]|\\.)*")*\}))/g;

const envelopeSchema = v.object({ version: v.number(), data: v.unknown() });

interface RecordFormat<Data> {
  schema: v.GenericSchema<Data>;
  /** Extracts what is valid from `text`, which failed to parse as a whole. */
  recoverData(text: string): Data;
}

export interface DecodedRecord<Data> {
  data: Data;
  /** False if the text is corrupt or has another version. Back it up before overwriting it. */
  isIntact: boolean;
}

/** Returns undefined if `text` is not valid JSON. */
function parseJson(text: string | undefined): unknown {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  return result.success ? result.output : undefined;
}

function findValidObjects<Data>(
  text: string,
  schema: v.GenericSchema<Data>,
): Data[] {
  const envelope = parseJson(text);
  const parsedItems = v.is(envelopeSchema, envelope)
    ? [envelope.data].flat()
    : [];
  const validItems = parsedItems.filter((item) => v.is(schema, item));
  if (validItems.length > 0) return validItems;

  return [...text.matchAll(FLAT_OBJECT_PATTERN)]
    .map((match) => parseJson(match[1]))
    .filter((item) => v.is(schema, item));
}

function createListFormat<Item>(
  schema: v.GenericSchema<Item>,
): RecordFormat<Item[]> {
  return {
    schema: v.array(schema),
    recoverData: (text) => findValidObjects(text, schema),
  };
}

function createNullableFormat<Item>(
  schema: v.GenericSchema<Item>,
): RecordFormat<Item | null> {
  return {
    schema: v.nullable(schema),
    recoverData: (text) => findValidObjects(text, schema)[0] ?? null,
  };
}

/** Settings are independent of each other, so each valid field is recovered separately. */
function recoverSettings(text: string): Settings {
  const validEntries = Object.entries<v.GenericSchema>(
    settingsSchema.entries,
  ).flatMap(([field, schema]) => {
    const valueText = new RegExp(`"${field}"\\s*:([^,}]+)[,}]`).exec(text)?.[1];
    const value = parseJson(valueText);
    return v.is(schema, value) ? [[field, value]] : [];
  });
  return { ...DEFAULT_RECORDS.settings, ...Object.fromEntries(validEntries) };
}

const FORMATS: { [Name in RecordName]: RecordFormat<Records[Name]> } = {
  selection: createNullableFormat(selectionSchema),
  schedules: createListFormat(scheduleSchema),
  settings: { schema: settingsSchema, recoverData: recoverSettings },
  sits: createListFormat(sitSchema),
  grant: createNullableFormat(grantSchema),
};

export function encodeRecord(data: Records[RecordName]): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Decodes stored `text`, which is null for a missing key. Never throws. */
export function decodeRecord<Name extends RecordName>(
  name: Name,
  text: string | null,
): DecodedRecord<Records[Name]> {
  if (text === null) return { data: DEFAULT_RECORDS[name], isIntact: true };

  const { schema, recoverData } = FORMATS[name];
  const envelope = parseJson(text);
  if (
    v.is(envelopeSchema, envelope) &&
    envelope.version === FORMAT_VERSION &&
    v.is(schema, envelope.data)
  ) {
    return { data: envelope.data, isIntact: true };
  }
  return { data: recoverData(text), isIntact: false };
}
