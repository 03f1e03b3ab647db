export function LowTreatmentSettingsRow() {
  return null;
}
