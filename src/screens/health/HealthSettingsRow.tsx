export function HealthSettingsRow() {
  return null;
}
