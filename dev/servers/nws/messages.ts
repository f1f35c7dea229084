/** Builds alert messages in the format of api.weather.gov. */
import { randomUUID } from 'node:crypto';

import type { Feature, Polygon } from 'geojson';
import { z } from 'zod';

import { SAMPLE_POSITION, type Coordinates } from '../../sampleTown';
import { EVENT_TEMPLATES, GENERIC_TEMPLATE } from './eventTemplates';

const ZONE_URL_PREFIX = 'https://api.weather.gov/zones/';
const KILOMETERS_PER_DEGREE = 111.2;
export const SAMPLE_COUNTY_KEY = 'county/MSC059';

const coordinatesSchema = z.object({ lat: z.number(), lon: z.number() });

export const alertOptionsSchema = z.strictObject({
  event: z.string().default('Flash Flood Warning'),
  /** The area is a square around `center`, unless `polygon` is set or `isCountyWide` is true. */
  center: coordinatesSchema.default(SAMPLE_POSITION),
  radiusKm: z.number().positive().default(8),
  polygon: z.array(coordinatesSchema).min(3).optional(),
  isCountyWide: z.boolean().default(false),
  durationMinutes: z.number().positive().default(180),
  areaDesc: z.string().default('Sample Bay, MS'),
  severity: z.enum(['Extreme', 'Severe', 'Moderate', 'Minor', 'Unknown']).optional(),
  headline: z.string().optional(),
  description: z.string().optional(),
  instruction: z.string().optional(),
});

export type AlertOptions = z.input<typeof alertOptionsSchema>;

export interface AlertProperties {
  id: string;
  status: string;
  messageType: string;
  event: string;
  severity: string;
  response: string;
  headline: string;
  description: string;
  instruction: string | null;
  areaDesc: string;
  senderName: string;
  sent: string;
  effective: string;
  onset: string | null;
  expires: string;
  ends: string | null;
  affectedZones: string[];
  references: { identifier: string }[];
  parameters: Record<string, string[] | undefined>;
}

export type AlertMessage = Feature<Polygon | null, AlertProperties>;

export function getZoneKeys(message: AlertMessage): string[] {
  return message.properties.affectedZones.map(url => url.replace(ZONE_URL_PREFIX, ''));
}

export function createPolygon(outline: Coordinates[]): Polygon {
  const ring = [...outline, ...outline.slice(0, 1)].map(({ lat, lon }) => [lon, lat]);
  return { type: 'Polygon', coordinates: [ring] };
}

export function createSquare({ lat, lon }: Coordinates, radiusKm: number): Coordinates[] {
  const latRadius = radiusKm / KILOMETERS_PER_DEGREE;
  const lonRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  return [
    { lat: lat - latRadius, lon: lon - lonRadius },
    { lat: lat - latRadius, lon: lon + lonRadius },
    { lat: lat + latRadius, lon: lon + lonRadius },
    { lat: lat + latRadius, lon: lon - lonRadius },
  ];
}

const createMessageId = (): string => `urn:oid:sample.${randomUUID()}`;

export function createAlertMessage(input: AlertOptions, eventNumber: number): AlertMessage {
  const options = alertOptionsSchema.parse(input);
  const template = EVENT_TEMPLATES[options.event] ?? GENERIC_TEMPLATE;
  const sent = new Date().toISOString();
  const ends = new Date(Date.now() + options.durationMinutes * 60_000).toISOString();
  const eventCode = `KSMP.${template.vtecCode}.${String(eventNumber).padStart(4, '0')}`;
  const outline = options.polygon ?? createSquare(options.center, options.radiusKm);

  return {
    type: 'Feature',
    geometry: options.isCountyWide ? null : createPolygon(outline),
    properties: {
      id: createMessageId(),
      status: 'Actual',
      messageType: 'Alert',
      event: options.event,
      severity: options.severity ?? template.severity,
      response: 'Execute',
      headline: options.headline ?? `${options.event} issued for ${options.areaDesc}`,
      description: options.description ?? template.description,
      instruction: options.instruction ?? template.instruction,
      areaDesc: options.areaDesc,
      senderName: 'Sample forecast office',
      sent,
      effective: sent,
      onset: sent,
      expires: ends,
      ends,
      affectedZones: [ZONE_URL_PREFIX + SAMPLE_COUNTY_KEY],
      references: [],
      parameters: template.vtecCode
        ? { VTEC: [`/O.NEW.${eventCode}.000000T0000Z-000000T0000Z/`] }
        : {},
    },
  };
}

function createFollowUp(
  previous: AlertMessage,
  vtecAction: string,
  changes: Partial<AlertProperties>,
): AlertMessage {
  const { id, parameters } = previous.properties;
  const sent = new Date().toISOString();
  const vtecCodes = parameters.VTEC?.map(code => code.replace(/^\/O\.\w+/, `/O.${vtecAction}`));
  return {
    ...previous,
    properties: {
      ...previous.properties,
      ...changes,
      id: createMessageId(),
      sent,
      effective: sent,
      references: [{ identifier: id }],
      parameters: { ...parameters, ...changes.parameters, VTEC: vtecCodes },
    },
  };
}

/** An Update that raises the damage threat to catastrophic. */
export function createEscalation(previous: AlertMessage): AlertMessage {
  const isTornado = previous.properties.event.includes('Tornado');
  const parameter = isTornado ? 'tornadoDamageThreat' : 'flashFloodDamageThreat';
  return createFollowUp(previous, 'CON', {
    messageType: 'Update',
    parameters: { [parameter]: ['CATASTROPHIC'] },
  });
}

export function createCancellation(previous: AlertMessage): AlertMessage {
  const text = `The ${previous.properties.event} has been cancelled.`;
  return createFollowUp(previous, 'CAN', {
    messageType: 'Cancel',
    severity: 'Minor',
    response: 'AllClear',
    headline: text,
    description: text,
    instruction: null,
  });
}
