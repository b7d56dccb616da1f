import type { TFunction } from 'i18next';

/** Formats `totalSeconds` as « 45 s », « 12 min » or « 1 h 05 », rounding down. */
export function formatDuration(totalSeconds: number, t: TFunction): string {
  const totalMinutes = Math.floor(totalSeconds / 60);
  if (totalMinutes === 0) return t('parents.time.seconds', { seconds: totalSeconds });
  if (totalMinutes < 60) return t('parents.time.minutes', { minutes: totalMinutes });
  return t('parents.time.hoursAndMinutes', {
    hours: Math.floor(totalMinutes / 60),
    minutes: String(totalMinutes % 60).padStart(2, '0'),
  });
}

/** Formats the local calendar day of `date` as « aujourd’hui », « hier » or « le 4 janvier ». */
export function formatDay(date: Date, now: Date, t: TFunction): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return t('parents.time.today');
  if (date.toDateString() === yesterday.toDateString()) return t('parents.time.yesterday');
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  const text = date.toLocaleDateString('fr-FR', { day: 'numeric', month: 'long', year });
  // Intl omits the ordinal that French requires for the first day of a month.
  return t('parents.time.onDate', { date: text.replace(/^1(?=\s)/, '1er') });
}
