import { z } from 'zod';

import type { Alert } from '../api/generated/api';
import { HAZARDS } from '../domain/hazards';

const timestampSchema = z.iso.datetime({ offset: true });

export const storedAlertSchema: z.ZodType<Alert> = z.object({
  id: z.string(),
  eventId: z.string(),
  event: z.string(),
  eventType: z.string(),
  hazard: z.enum(HAZARDS).nullable(),
  severity: z.enum(['Extreme', 'Severe', 'Moderate', 'Minor', 'Unknown']),
  urgency: z.enum(['low', 'moderate', 'high', 'critical']),
  rank: z.number(),
  protectiveAction: z.enum([
    'take_cover',
    'stay_inside',
    'move_higher',
    'leave',
    'prepare',
    'use_caution',
    'follow_instructions',
  ]),
  isEmergency: z.boolean(),
  bypassesHazardFilter: z.boolean(),
  headline: z.string(),
  description: z.string(),
  instruction: z.string().nullable(),
  senderName: z.string().nullable(),
  language: z.string(),
  area: z.array(z.array(z.string())),
  areaDesc: z.string(),
  areaSource: z.enum(['polygon', 'zones']),
  effective: timestampSchema,
  onset: timestampSchema.nullable(),
  expires: timestampSchema,
  fetchedAt: timestampSchema,
});
