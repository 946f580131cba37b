import type { TFunction } from 'i18next';

const UNITS = [
  { key: 'size.gigabytes', byteCount: 1e9 },
  { key: 'size.megabytes', byteCount: 1e6 },
  { key: 'size.kilobytes', byteCount: 1e3 },
] as const;

/** Decimal units, with one fraction digit below 100. */
export function formatFileSize(t: TFunction, sizeBytes: number): string {
  // Rounded first, so that 999,999 bytes is 1 MB and not 1,000 kB.
  const roundedBytes = Number(sizeBytes.toPrecision(3));
  const unit = UNITS.find(({ byteCount }) => roundedBytes >= byteCount);
  if (!unit) return t('size.bytes', { value: sizeBytes });
  return t(unit.key, { value: Number((roundedBytes / unit.byteCount).toFixed(1)) });
}
