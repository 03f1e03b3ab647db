export const DOSE_UNITS = ['mg', 'mcg', 'g', 'ml', 'tablets', 'units'];

const SINGULAR_DOSE_UNITS = new Map([
  ['tablets', 'tablet'],
  ['units', 'unit'],
]);

/** The unit as it follows `dose`: "1 tablet", "2 tablets". */
export function formatDoseUnit(dose: number, doseUnit: string): string {
  return dose === 1 ? (SINGULAR_DOSE_UNITS.get(doseUnit) ?? doseUnit) : doseUnit;
}
