import { FitWriter } from '@markw65/fit-file-writer';
import { strFromU8, strToU8 } from 'fflate';

/**
 * Returns a writer that holds the `file_id` message. Devices treat two files with the same serial
 * number and creation time as one file, so the serial number is a hash of `id`.
 */
export function startFitFile(type: 'activity' | 'workout', id: string, createdAtMs: number) {
  const writer = new FitWriter();
  const hash = [...id].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 2 ** 31,
    0,
  );
  writer.writeMessage('file_id', {
    type,
    manufacturer: 'development',
    product: 1,
    product_name: encodeFitString('Crankwise', 10),
    // 0 is the invalid value of a uint32z.
    serial_number: hash + 1,
    time_created: writer.time(createdAtMs),
  });
  return writer;
}

export function finishFitFile(writer: FitWriter): Uint8Array<ArrayBuffer> {
  const { buffer, byteOffset, byteLength } = writer.finish();
  return new Uint8Array(buffer, byteOffset, byteLength).slice();
}

/**
 * FitWriter writes one byte per character and reuses a field's first length. Returns the UTF-8
 * bytes of `text` as characters, cut at a code point and NUL-padded to `byteCount`.
 */
export function encodeFitString(text: string, byteCount: number): string {
  let encodedText = '';
  for (const codePoint of text) {
    const encodedCodePoint = strFromU8(strToU8(codePoint), true);
    if (encodedText.length + encodedCodePoint.length >= byteCount) break;
    encodedText += encodedCodePoint;
  }
  return encodedText.padEnd(byteCount, '\0');
}

/**
 * FitWriter truncates `value × scale`; adding half a unit makes that a rounding. It omits a field
 * whose value is undefined.
 */
export function encodeFitNumber(value: number | null | undefined, scale = 1): number | undefined {
  return value === null || value === undefined ? undefined : value + 0.5 / scale;
}
