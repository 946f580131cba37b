import type { i18n as I18n } from 'i18next';

/** "Today", "Yesterday", or a short date that has its year only if that is not the current one. */
export function formatDate({ t, language }: I18n, epochMs: number, nowEpochMs: number): string {
  const date = new Date(epochMs);
  const today = new Date(nowEpochMs);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);

  if (date.toDateString() === today.toDateString()) return t('date.today');
  if (date.toDateString() === yesterday.toDateString()) return t('date.yesterday');
  const year = date.getFullYear() === today.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(language, { day: 'numeric', month: 'short', year });
}
