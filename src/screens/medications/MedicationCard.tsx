export function MedicationCard() {
  return null;
}
