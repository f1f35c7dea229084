import { z } from 'zod';

/** The last segment of a translation key. */
export type LabelError = 'empty' | 'tooLong' | 'duplicate';

function normalizeLabel(label: string): string {
  return label.normalize('NFC').toLowerCase();
}

/** Validates a name that the user gives to a list entry. Each message is a `LabelError`. */
export function createLabelSchema(maxLength: number, existingLabels: string[]): z.ZodString {
  const existing = new Set(existingLabels.map(normalizeLabel));
  return z
    .string()
    .trim()
    .min(1, 'empty')
    .max(maxLength, 'tooLong')
    .refine(label => !existing.has(normalizeLabel(label)), 'duplicate');
}
