import { useTranslation } from 'react-i18next';

/** Returns a function that formats seconds as "9 min" or "1 h 5 min", and at least as "1 min". */
export function useFormatDuration(): (seconds: number) => string {
  const { t } = useTranslation('route');

  return seconds => {
    const totalMinutes = Math.max(1, Math.round(seconds / 60));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return t('duration.minutes', { minutes });
    }
    return t(minutes === 0 ? 'duration.hours' : 'duration.hoursAndMinutes', { hours, minutes });
  };
}
