import type { TFunction } from 'i18next';

import type { AlertSummary, Delivery, Urgency } from '../../api/generated/api';
import type { Language } from '../../domain/language';
import { createAlertText } from '../../i18n/alertText';
import { createI18n } from '../../i18n/createI18n';
import type { ForegroundServiceText } from '../backgroundDelivery';
import type { LocalNotification } from '../notifications';

type Content = Omit<LocalNotification, 'channel'> & { urgency: Urgency };

/** A headless task has no React tree, so it cannot use the app's i18next instance. */
function createTranslator(language: Language): TFunction<'alerts'> {
  return createI18n(language).getFixedT(language, 'alerts');
}

function composeAlertContent(
  kind: Delivery['kind'],
  alert: AlertSummary,
  t: TFunction<'alerts'>,
  language: Language,
): Content {
  const text = createAlertText(t, language);
  const event = text.getEventName(alert);
  // The event id makes an escalation or an all-clear replace the event's earlier notification.
  const identity = { id: alert.eventId, target: { type: 'alert', id: alert.id } } as const;

  if (kind === 'all_clear') {
    const title = t('notification.allClearTitle', { event });
    return { ...identity, title, body: t('notification.allClearBody'), urgency: 'low' };
  }
  const { title: action, summary } = text.getAdvice(alert);
  const isEscalation = kind === 'escalation' && !alert.isEmergency;
  const until = t('time.until', { end: text.formatTime(alert.expires, Date.now()) });
  return {
    ...identity,
    title: isEscalation ? t('notification.escalation', { event }) : event,
    body: `${action} · ${until}\n${summary}`,
    urgency: alert.urgency,
  };
}

function composeContent(delivery: Delivery, t: TFunction<'alerts'>, language: Language): Content {
  if (delivery.destination) {
    const { shelterId, reason } = delivery.destination;
    return {
      id: 'destination',
      title: t(`notification.destination.${reason}`),
      body: t('notification.destinationBody'),
      urgency: 'high',
      target: { type: 'destination', id: shelterId },
    };
  }
  if (delivery.alert) {
    return composeAlertContent(delivery.kind, delivery.alert, t, language);
  }
  return {
    id: 'test',
    title: t('notification.testTitle'),
    body: t('notification.testBody'),
    urgency: 'high',
    target: null,
  };
}

/** `placeLabels` is indexed by the delivery's `savedPlaceIndex`. */
export function composeNotification(
  delivery: Delivery,
  language: Language,
  placeLabels: string[],
): LocalNotification {
  const t = createTranslator(language);
  const { urgency, title, ...content } = composeContent(delivery, t, language);
  const placeLabel = placeLabels[delivery.savedPlaceIndex ?? -1];
  return {
    ...content,
    title: placeLabel ? `${title} · ${placeLabel}` : title,
    channel: { urgency, name: t(`notification.channel.${urgency}`) },
  };
}

export function composeForegroundServiceText(language: Language): ForegroundServiceText {
  const t = createTranslator(language);
  return { title: t('notification.serviceTitle'), body: t('notification.serviceBody') };
}
