import { getDocumentAsync } from 'expo-document-picker';
import { assertFileSize } from '@/domain/formats/fileLimits';
import { openDocument } from './openDocument';

export interface PickedFile {
  name: string;
  /** Rejects with a `FileError`, without reading, if the file is larger than `maxBytes`. */
  readBytes: () => Promise<Uint8Array>;
}

/**
 * Resolves with no files if the rider cancels. The picker has no type filter, because phones know
 * no media type for FIT, ZWO, MRC or ERG files and would disable them.
 */
export async function pickFiles({ maxBytes }: { maxBytes: number }): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map((asset) => ({
    name: asset.name,
    readBytes: async () => {
      const file = openDocument(asset);
      assertFileSize(file.size, maxBytes);
      return new Uint8Array(await file.arrayBuffer());
    },
  }));
}
