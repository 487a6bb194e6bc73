export const FIELD_SIZES = { u8: 1, u16: 2, s16: 2, u24: 3, u32: 4 } as const;
export type FieldType = keyof typeof FIELD_SIZES;

/** Reads the next little-endian field; undefined when the frame ends before the field does. */
export type FieldReader = (type: FieldType) => number | undefined;

export function createFieldReader(bytes: Uint8Array): FieldReader {
  let offset = 0;
  return (type) => {
    const startOffset = offset;
    offset += FIELD_SIZES[type];
    if (offset > bytes.length) return undefined;
    const value = bytes.subarray(startOffset, offset).reduceRight((sum, byte) => sum * 256 + byte);
    return type === 's16' && value >= 0x8000 ? value - 0x10000 : value;
  };
}

/** Encodes little-endian fields. A value wraps at the width of its type. */
export function encodeFields(...fields: (readonly [FieldType, number])[]): Uint8Array {
  return Uint8Array.from(
    fields.flatMap(([type, value]) =>
      Array.from({ length: FIELD_SIZES[type] }, (_, index) => Math.round(value) >> (8 * index)),
    ),
  );
}

export function hasBit(flags: number, bitIndex: number): boolean {
  return ((flags >>> bitIndex) & 1) === 1;
}
