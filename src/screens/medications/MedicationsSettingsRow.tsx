export function MedicationsSettingsRow() {
  return null;
}
