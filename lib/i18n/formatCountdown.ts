export function formatCountdown(languageTag: string, totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60).toLocaleString(languageTag);
  const seconds = (totalSeconds % 60).toLocaleString(languageTag, { minimumIntegerDigits: 2 });
  return `${minutes}:${seconds}`;
}
