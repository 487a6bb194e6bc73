// Safari reads the URL only after the rider has allowed the download.
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Starts a download. */
export function saveFile(fileName: string, bytes: Uint8Array): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: 'application/octet-stream' }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  return Promise.resolve();
}
