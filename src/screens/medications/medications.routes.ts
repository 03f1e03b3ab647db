import type { RouteTable } from '@/navigation/routeTable';

import { MedicationFormScreen } from './MedicationForm.screen';
import { MedicationsScreen } from './Medications.screen';

export type MedicationsRouteParams = {
  Medications: undefined;
  MedicationForm: { medicationId?: string };
};

export const medicationsRoutes: RouteTable<MedicationsRouteParams> = {
  Medications: MedicationsScreen,
  MedicationForm: MedicationFormScreen,
};
