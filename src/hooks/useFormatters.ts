import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDistance } from '../domain/units';
import { useDistanceUnit } from './useDistanceUnit';

/** An ISO 8601 string or epoch milliseconds. */
type Timestamp = string | number;

export interface Formatters {
  formatDistance(meters: number): string;
  /** Returns, for example, "12 min ago". Pass `useNow()` as `now` to keep it current. */
  formatAge(timestamp: Timestamp, now: number): string;
  formatDate(timestamp: Timestamp): string;
  formatNumber(value: number): string;
}

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const unit = useDistanceUnit();
  const locale = `${i18n.language}-US`;

  return useMemo(
    () => ({
      formatDistance: meters => formatDistance(meters, unit),
      formatAge(timestamp, now) {
        const minutes = differenceInMinutes(now, timestamp);
        const hours = differenceInHours(now, timestamp);
        if (minutes < 1) {
          return t('age.now');
        }
        if (hours < 1) {
          return t('age.minutes', { count: minutes });
        }
        return hours < 48
          ? t('age.hours', { count: hours })
          : t('age.days', { count: Math.floor(hours / 24) });
      },
      formatDate: timestamp =>
        new Date(timestamp).toLocaleDateString(locale, {
          year: 'numeric',
          month: 'short',
          day: 'numeric',
        }),
      formatNumber: value => value.toLocaleString(locale),
    }),
    [locale, t, unit],
  );
}
