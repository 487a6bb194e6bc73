import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

/** Makes the next document picker return one file. */
export function setPickedFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name, uri: file.uri }] });
}

/** Waits for the share sheet and returns the file that it offers. */
export async function findSharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return new File(shareAsync.mock.lastCall[0]);
}
