import { z } from 'zod';

export const DISPLAY_NAME_LENGTH = { min: 2, max: 40 } as const;

/** Counts code points after collapsing white space, as the server does. */
export const displayNameSchema = z
  .string()
  .transform(name => name.trim().replace(/\s+/g, ' '))
  .refine(name => {
    const characterCount = [...name].length;
    return characterCount >= DISPLAY_NAME_LENGTH.min && characterCount <= DISPLAY_NAME_LENGTH.max;
  });
