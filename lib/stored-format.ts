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

/** Matches a JSON object that has no nested object, which is true of every record. */
const FLAT_OBJECT_PATTERN = /\{(?:[^{}"]|"(?:[^"\\]|\\.)*")*\}/g;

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

function createJsonSchema<Data>(
  schema: v.GenericSchema<Data>,
): v.GenericSchema<string, Data> {
  return v.pipe(
    v.string(),
    v.parseJson(),
    schema as v.GenericSchema<unknown, Data>,
  );
}

function findValidObjects<Data>(
  text: string,
  schema: v.GenericSchema<Data>,
): Data[] {
  const jsonSchema = createJsonSchema(schema);
  return (text.match(FLAT_OBJECT_PATTERN) ?? []).flatMap((objectText) => {
    const result = v.safeParse(jsonSchema, objectText);
    return result.success ? [result.output] : [];
  });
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
    const result = v.safeParse(createJsonSchema(schema), valueText);
    return result.success ? [[field, result.output]] : [];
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
  const envelopeSchema = v.object({
    version: v.literal(FORMAT_VERSION),
    data: v.unknown(),
  });
  const envelope = v.safeParse(createJsonSchema(envelopeSchema), text);
  if (envelope.success && v.is(schema, envelope.output.data)) {
    return { data: envelope.output.data, isIntact: true };
  }
  return { data: recoverData(text), isIntact: false };
}
