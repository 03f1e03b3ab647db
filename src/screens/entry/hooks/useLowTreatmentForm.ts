import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { createLowTreatmentSchema, readLowTreatmentFields } from '@/domain/logging/lowTreatment';
import { useServices } from '@/stores/ServicesContext';
import { useProfile } from '@/stores/useProfile';

export function useLowTreatmentForm() {
  const rules = useServices().entry.getAmountRules();
  return useForm({
    defaultValues: readLowTreatmentFields(rules, useProfile().lowTreatment),
    resolver: zodResolver(createLowTreatmentSchema(rules)),
  });
}

export type LowTreatmentForm = ReturnType<typeof useLowTreatmentForm>;
