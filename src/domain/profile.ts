import { z } from 'zod';

import type { TargetRange } from './glucose';
import { roundToMgdl } from './units';

export const profileSchema = z.object({
  id: z.string(),
  createdAtMs: z.number(),
  updatedAtMs: z.number(),
  diabetesType: z.literal([1, 2]),
  usesInsulin: z.boolean(),
  unit: z.enum(['mmol', 'mgdl']),
  weightUnit: z.enum(['kg', 'lb']),
  a1cUnit: z.enum(['percent', 'mmolMol']),
  targetLowMmol: z.number().positive(),
  targetHighMmol: z.number().positive(),
  alertLowMmol: z.number().positive(),
  alertHighMmol: z.number().positive(),
  alertsOn: z.boolean(),
  liveActivityOn: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
  lowTreatment: z.object({ name: z.string(), carbsG: z.number() }).nullable(),
});

export type Profile = z.infer<typeof profileSchema>;
export type ProfileSettings = Omit<Profile, 'id' | 'createdAtMs' | 'updatedAtMs'>;

export const DEFAULT_PROFILE_SETTINGS: ProfileSettings = {
  diabetesType: 1,
  usesInsulin: true,
  unit: 'mmol',
  weightUnit: 'kg',
  a1cUnit: 'percent',
  targetLowMmol: 3.9,
  targetHighMmol: 10,
  alertLowMmol: 3.9,
  alertHighMmol: 13.9,
  alertsOn: true,
  liveActivityOn: false,
  theme: 'system',
  lowTreatment: null,
};

export function getTargetRange(settings: ProfileSettings): TargetRange {
  return {
    lowMgdl: roundToMgdl(settings.targetLowMmol),
    highMgdl: roundToMgdl(settings.targetHighMmol),
  };
}
