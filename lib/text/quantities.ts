import { BYTES_PER_MEGABYTE } from "@/shared/limits";

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  if (kilobytes < 1000) return `${kilobytes} kB`;
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  return megabytes < 1000 ? `${megabytes.toFixed(1)} MB` : `${(megabytes / 1000).toFixed(1)} GB`;
}
