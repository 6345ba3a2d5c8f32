import * as v from 'valibot';

const FORMAT_VERSION = 1;

export function serializeStoreValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Throws if `json` is malformed, has another format version or does not match `schema`. */
export function parseStoreValue<Data>(json: string, schema: v.GenericSchema<Data>): Data {
  const envelopeSchema = v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() });
  const { data } = v.parse(envelopeSchema, JSON.parse(json));
  v.assert(schema, data);
  return data;
}
