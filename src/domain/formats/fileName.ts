const MAX_STEM_LENGTH = 60;

/** Returns an ASCII name, which every file system, head unit and HTTP header accepts. */
export function buildFileName(title: string, extension: string): string {
  const stem = title
    .replace(/\s?×\s?/g, 'x')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^a-z\d]+/gi, '-')
    .slice(0, MAX_STEM_LENGTH)
    .replace(/^-|-$/g, '');
  return `${stem || 'Crankwise'}.${extension}`;
}
