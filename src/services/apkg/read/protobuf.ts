import { PbfReader } from 'pbf';

/** Every value of one field of a message, each read by `read`. */
const valuesOf = <Value>(
  message: Uint8Array,
  field: number,
  read: (reader: PbfReader) => Value,
): Value[] =>
  new PbfReader(message).readFields((tag, values: Value[], reader) => {
    if (tag === field) values.push(read(reader));
  }, []);

export const numberIn = (
  message: Uint8Array,
  field: number,
): number | undefined =>
  valuesOf(message, field, (reader) => reader.readVarint()).at(-1);

export const textIn = (message: Uint8Array, field: number): string =>
  valuesOf(message, field, (reader) => reader.readString()).at(-1) ?? '';

export const messagesIn = (message: Uint8Array, field: number): Uint8Array[] =>
  valuesOf(message, field, (reader) => reader.readBytes());
