import { z } from 'zod';

import type { Shelter } from '../../api/generated/api';
import { coordinatesSchema } from '../../domain/coordinates';
import { HAZARDS } from '../../domain/hazards';
import {
  ACCOMMODATION_KEYS,
  OPERATING_STATUSES,
  SHELTER_CATEGORIES,
  SHELTER_STATUSES,
} from '../../domain/shelter';
import { createValidItemsSchema } from '../partialParsing';

const timestampSchema = z.iso.datetime({ offset: true });

const shelterSchema: z.ZodType<Shelter> = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  address: z.string().nullable(),
  phone: z.string().nullable(),
  category: z.enum(SHELTER_CATEGORIES),
  tags: z.array(z.string()),
  hazards: z.array(z.enum(HAZARDS)),
  capacity: z.number().nullable(),
  occupancy: z.number().nullable(),
  accommodation: z.record(z.enum(ACCOMMODATION_KEYS), z.boolean().nullable()),
  floodProne: z.boolean().nullable(),
  status: z.enum(SHELTER_STATUSES),
  disputed: z.boolean(),
  operatingStatus: z.enum(OPERATING_STATUSES),
  reportedOperatingStatus: z.enum(OPERATING_STATUSES),
  operatingStatusSource: z.enum(['registry', 'feed', 'owner', 'moderator']).nullable(),
  operatingStatusConfirmedAt: timestampSchema.nullable(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  ownerId: z.string().nullable(),
  source: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const chunkSchema = createValidItemsSchema(shelterSchema);

export const MANIFEST_VERSION = 1;

export const manifestSchema = z.object({
  version: z.literal(MANIFEST_VERSION),
  chunkCount: z.int().min(0).max(1000),
  areasByKey: z.record(
    z.string(),
    z.object({ center: coordinatesSchema, radiusMeters: z.number(), syncedAt: z.number() }),
  ),
});
