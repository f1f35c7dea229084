/** The alerts and zones that the stand-in serves. */
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon, Polygon } from 'geojson';

import { SAMPLE_POSITION, type Coordinates } from '../../sampleTown';
import {
  createAlertMessage,
  createCancellation,
  createEscalation,
  createPolygon,
  createSquare,
  getZoneKeys,
  SAMPLE_COUNTY_KEY,
  type AlertMessage,
  type AlertOptions,
} from './messages';

const SAMPLE_COUNTY_RADIUS_KM = 20;

export type ZoneShapes = Map<string, Polygon | MultiPolygon>;

export class AlertFeed {
  activeMessages: AlertMessage[];
  /** As at NWS, a Cancel message appears only in the history. */
  readonly cancellations: AlertMessage[] = [];
  readonly zones: ZoneShapes;
  private eventCount = 0;

  constructor(messages: AlertMessage[] = [], zones: ZoneShapes = new Map()) {
    const sampleCounty = createPolygon(createSquare(SAMPLE_POSITION, SAMPLE_COUNTY_RADIUS_KM));
    this.activeMessages = messages;
    this.zones = new Map([[SAMPLE_COUNTY_KEY, sampleCounty], ...zones]);
  }

  issueAlert(options: AlertOptions): string {
    return this.addMessage(createAlertMessage(options, ++this.eventCount));
  }

  escalateAlert(id: string): string {
    return this.addMessage(createEscalation(this.removeMessage(id)));
  }

  cancelAlert(id: string): void {
    this.cancellations.push(createCancellation(this.removeMessage(id)));
  }

  listMessagesAt({ lat, lon }: Coordinates): AlertMessage[] {
    return this.activeMessages.filter(message => {
      const shapes = message.geometry
        ? [message.geometry]
        : getZoneKeys(message).flatMap(key => this.zones.get(key) ?? []);
      return shapes.some(shape => booleanPointInPolygon([lon, lat], shape));
    });
  }

  private addMessage(message: AlertMessage): string {
    this.activeMessages.push(message);
    return message.properties.id;
  }

  private removeMessage(id: string): AlertMessage {
    const message = this.activeMessages.find(({ properties }) => properties.id === id);
    if (!message) throw new Error(`No active alert has the id ${id}`);
    this.activeMessages = this.activeMessages.filter(other => other !== message);
    return message;
  }
}
