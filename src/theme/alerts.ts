import type { Urgency } from '../api/generated/api';
import type { AlertTopic } from '../domain/alertAdvice';
import type { ColorName, Tone } from './colors';
import { HAZARD_ICONS, type IconName } from './icons';

export const ALERT_TONES: Record<Urgency, Tone> = {
  critical: 'danger',
  high: 'danger',
  moderate: 'warning',
  low: 'info',
};

export interface BannerColors {
  fill: ColorName;
  content: ColorName;
}

/** Returns the colours of a filled banner: solid red for danger, else the tone on its tint. */
export function getBannerColors(tone: Tone): BannerColors {
  return tone === 'danger'
    ? { fill: 'emergency', content: 'onEmergency' }
    : { fill: `${tone}Tint`, content: tone };
}

export const TOPIC_ICONS: Record<AlertTopic, IconName> = {
  ...HAZARD_ICONS,
  evacuation: 'exit-run',
  tsunami: 'waves-arrow-up',
  water: 'waves',
  heat: 'sun-thermometer',
  winter: 'snowflake',
  air: 'weather-hazy',
  wind: 'weather-windy',
  other: 'alert',
};
