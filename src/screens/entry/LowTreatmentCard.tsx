export function LowTreatmentCard() {
  return null;
}
