import type { ProtectiveAction } from '../api/generated/api';
import type { Hazard } from './hazards';

/** What an alert is about: its hazard, or a finer subject that has its own icon or advice. */
export type AlertTopic =
  Hazard | 'evacuation' | 'tsunami' | 'water' | 'heat' | 'winter' | 'air' | 'wind' | 'other';

export interface AdviceSubject {
  eventType: string;
  hazard: Hazard | null;
  protectiveAction: ProtectiveAction;
}

/** The first match wins, so marine products precede the wind and winter products they resemble. */
const TOPIC_PATTERNS: [RegExp, AlertTopic][] = [
  [/^evacuation/, 'evacuation'],
  [/^tsunami/, 'tsunami'],
  [/marine|gale|craft|seas|surf|beach|rip_current|spray|force_wind|brisk|^storm_wa/, 'water'],
  [/heat/, 'heat'],
  [/winter|blizzard|snow|ice_storm|cold|freez|frost/, 'winter'],
  [/^air_|smoke|dust|ashfall/, 'air'],
  [/wind_/, 'wind'],
];

const ADVICE_IDS = {
  take_cover: {
    other: 'takeCover',
    tornado: 'takeCoverTornado',
    earthquake: 'takeCoverEarthquake',
  },
  stay_inside: {
    other: 'stayInside',
    winter: 'stayInsideWinter',
    chemical: 'stayInsideChemical',
    radiation: 'stayInsideRadiation',
    nuclear: 'stayInsideRadiation',
  },
  move_higher: { other: 'moveHigher', tsunami: 'moveHigherTsunami' },
  leave: { other: 'leaveIfTold', evacuation: 'evacuate', wildfire: 'leaveWildfire' },
  prepare: {
    other: 'prepare',
    tornado: 'prepareTornado',
    flood: 'prepareFlood',
    tsunami: 'prepareFlood',
    winter: 'useCautionWinter',
    heat: 'keepCool',
    wildfire: 'prepareWildfire',
  },
  use_caution: {
    other: 'useCaution',
    flood: 'useCautionFlood',
    wind: 'useCautionWind',
    winter: 'useCautionWinter',
    water: 'useCautionWater',
    tsunami: 'useCautionWater',
    air: 'useCautionAir',
    heat: 'keepCool',
    wildfire: 'prepareWildfire',
  },
  follow_instructions: {
    other: 'followInstructions',
    heat: 'keepCool',
    tsunami: 'useCautionWater',
    water: 'useCautionWater',
  },
} as const satisfies Record<ProtectiveAction, Partial<Record<AlertTopic, string>>>;

type ValueOf<Table> = Table extends unknown ? Table[keyof Table] : never;

/** Names a title, a summary and three steps under `advice` in the alerts translations. */
export type AdviceId = ValueOf<ValueOf<typeof ADVICE_IDS>>;

export function getAlertTopic(alert: Omit<AdviceSubject, 'protectiveAction'>): AlertTopic {
  const match = TOPIC_PATTERNS.find(([pattern]) => pattern.test(alert.eventType));
  return match?.[1] ?? alert.hazard ?? 'other';
}

/** Refines the server's protective action with the wording for the alert's topic. */
export function getAdviceId(alert: AdviceSubject): AdviceId {
  const idsByTopic = ADVICE_IDS[alert.protectiveAction];
  const specificIds: Partial<Record<AlertTopic, AdviceId>> = idsByTopic;
  return specificIds[getAlertTopic(alert)] ?? idsByTopic.other;
}

/** Returns true when official advice is to stay put, so that a drive to a shelter adds danger. */
export function isTravelDiscouraged(action: ProtectiveAction): boolean {
  return action === 'take_cover' || action === 'stay_inside';
}
