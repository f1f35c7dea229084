import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import type { TFunction } from 'i18next';

import type { Alert } from '../api/generated/api';
import spanishEventNames from '../content/spanishEventNames.json';
import { getAdviceId, type AdviceSubject } from '../domain/alertAdvice';
import type { Language } from '../domain/language';

const SPANISH_EVENT_NAMES: Record<string, string | undefined> = spanishEventNames;
/** A weekday is ambiguous beyond this distance, so the date replaces it. */
const MAX_WEEKDAY_MINUTES = 5 * 24 * 60;
const MAX_COUNTDOWN_MINUTES = 12 * 60;

export interface Advice {
  title: string;
  summary: string;
  steps: string[];
}

/** Words alerts in one language. Times are in the device's zone; `now` is in epoch milliseconds. */
export interface AlertText {
  getEventName(alert: Pick<Alert, 'event' | 'eventType' | 'isEmergency'>): string;
  getAdvice(alert: AdviceSubject): Advice;
  /** Returns, for example, "Tue 6:00 AM HST". */
  formatTime(timestamp: string, now: number): string;
  formatTimeRange(start: string, end: string, now: number): string;
  /** Returns null when `end` has passed or is more than 12 hours away. */
  formatTimeLeft(end: string, now: number): string | null;
}

function getDayOptions(timestamp: string, now: number): Intl.DateTimeFormatOptions {
  if (isSameDay(timestamp, now)) {
    return {};
  }
  return Math.abs(differenceInMinutes(timestamp, now)) < MAX_WEEKDAY_MINUTES
    ? { weekday: 'short' }
    : { month: 'short', day: 'numeric' };
}

export function createAlertText(t: TFunction<'alerts'>, language: Language): AlertText {
  function formatClockTime(timestamp: string, now: number, hasZone = true): string {
    return new Date(timestamp).toLocaleString(`${language}-US`, {
      ...getDayOptions(timestamp, now),
      hour: 'numeric',
      minute: '2-digit',
      ...(hasZone && { timeZoneName: 'short' }),
    });
  }

  return {
    getEventName({ event, eventType, isEmergency }) {
      const name = language === 'es' ? (SPANISH_EVENT_NAMES[eventType] ?? event) : event;
      return isEmergency ? t('emergencyEvent', { event: name }) : name;
    },
    getAdvice(alert) {
      const key = `advice.${getAdviceId(alert)}` as const;
      return {
        title: t(`${key}.title`),
        summary: t(`${key}.summary`),
        steps: [t(`${key}.step1`), t(`${key}.step2`), t(`${key}.step3`)],
      };
    },
    formatTime: (timestamp, now) => formatClockTime(timestamp, now),
    formatTimeRange: (start, end, now) =>
      `${formatClockTime(start, now, false)} – ${formatClockTime(end, now)}`,
    formatTimeLeft(end, now) {
      const minutes = differenceInMinutes(end, now, { roundingMethod: 'ceil' });
      if (minutes <= 0 || minutes > MAX_COUNTDOWN_MINUTES) {
        return null;
      }
      return minutes < 90
        ? t('time.minutesLeft', { count: minutes })
        : t('time.hoursLeft', { count: Math.round(minutes / 60) });
    },
  };
}
