import { z } from 'zod';

import type { PersistSlice } from '../persistence';
import { sessionSlice } from '../slices/sessionSlice';

const sessionSchema = z.object({
  token: z.string(),
  user: z.object({
    id: z.string(),
    displayName: z.string(),
    role: z.enum(['user', 'moderator']),
    isSuspended: z.boolean(),
  }),
});

export function createAccountReducers(persistSlice: PersistSlice) {
  return {
    session: persistSlice(sessionSlice, {
      version: 1,
      isSecret: true,
      schema: z.object({ current: sessionSchema.nullable() }),
    }),
  };
}
