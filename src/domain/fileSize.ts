const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
    : `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;
}
