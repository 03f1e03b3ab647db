import { useState } from 'react';

import { FilterChips } from '@/components';
import { DOSE_UNITS } from '@/domain/logging/doseUnits';

interface DoseUnitChipsProps {
  value: string;
  onChange: (doseUnit: string) => void;
}

export function DoseUnitChips({ value, onChange }: DoseUnitChipsProps) {
  // An imported dose may have a unit that is not in the standard list.
  const [initialValue] = useState(value);
  const doseUnits = [...new Set([...DOSE_UNITS, initialValue, value])].filter(Boolean);
  return (
    <FilterChips
      options={doseUnits.map((doseUnit) => ({ value: doseUnit, label: doseUnit }))}
      value={value}
      onChange={onChange}
      accessibilityLabel="Unit of the dose"
    />
  );
}
