import { z } from 'zod';

import { insulinKindSchema, type Insulin, type InsulinKind } from './catalog';

export const MAX_INSULIN_NAME_LENGTH = 60;

export const INSULIN_KIND_LABELS: Record<InsulinKind, string> = {
  rapid: 'Rapid or short-acting',
  long: 'Long or intermediate-acting',
  mixed: 'Mixed',
};

export function includesInsulinName(insulins: readonly Insulin[], name: string): boolean {
  return insulins.some((insulin) => insulin.name.toLowerCase() === name.toLowerCase());
}

/** Validates a manually named insulin against the user's list, `insulins`. */
export function createManualInsulinSchema(insulins: readonly Insulin[]) {
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, 'Enter a name')
      .max(MAX_INSULIN_NAME_LENGTH, `Use at most ${MAX_INSULIN_NAME_LENGTH} characters`)
      .refine(
        (name) => !includesInsulinName(insulins, name),
        'This insulin is already in your list',
      ),
    kind: z.enum(insulinKindSchema.options, 'Choose how this insulin acts'),
  });
}
