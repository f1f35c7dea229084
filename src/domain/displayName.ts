import { z } from 'zod';

import { collapseWhitespace, countCharacters } from './text';

export const DISPLAY_NAME_LENGTH = { min: 2, max: 40 } as const;

/** Counts code points after collapsing white space, as the server does. */
export const displayNameSchema = z
  .string()
  .transform(collapseWhitespace)
  .refine(name => {
    const characterCount = countCharacters(name);
    return characterCount >= DISPLAY_NAME_LENGTH.min && characterCount <= DISPLAY_NAME_LENGTH.max;
  });
