import type { DocumentPickerAsset } from 'expo-document-picker';

export function openDocument({ file }: DocumentPickerAsset): Blob {
  // The picker always sets `file` on web.
  return file!;
}
