import { FileError } from '../fileError';

/** A day of recording at almost six messages a second. */
const MAX_MESSAGE_COUNT = 500_000;

const COMPRESSED_TIMESTAMP_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FIELDS_FLAG = 0x20;
/** Reserved byte, byte order and global message number. */
const DEFINITION_PREFIX_BYTES = 4;

/**
 * The parser allocates hundreds of bytes per message, and a message can be one byte long, so the
 * size limit alone does not bound memory. This walks the framing without decoding, and throws a
 * RangeError for a truncated file.
 */
export function assertMessageCount(fitFile: ArrayBuffer): void {
  const view = new DataView(fitFile);
  const sizesByLocalType: number[] = [];
  let offset = view.getUint8(0);
  const endOffset = offset + view.getUint32(4, true);

  /** Each field definition has three bytes, of which the second is the field's size. */
  function readFieldSizes(): number {
    let size = 0;
    for (let fieldCount = view.getUint8(offset++); fieldCount > 0; fieldCount--) {
      size += view.getUint8(offset + 1);
      offset += 3;
    }
    return size;
  }

  for (let messageCount = 1; offset < endOffset; messageCount++) {
    if (messageCount > MAX_MESSAGE_COUNT) {
      throw new FileError('This file is over the limit of 500,000 recorded entries.');
    }
    const header = view.getUint8(offset++);
    if (header & COMPRESSED_TIMESTAMP_FLAG) {
      offset += sizesByLocalType[(header >> 5) & 0x03] ?? 0;
    } else if (header & DEFINITION_FLAG) {
      offset += DEFINITION_PREFIX_BYTES;
      sizesByLocalType[header & 0x0f] =
        readFieldSizes() + (header & DEVELOPER_FIELDS_FLAG ? readFieldSizes() : 0);
    } else {
      offset += sizesByLocalType[header & 0x0f] ?? 0;
    }
  }
}
