export function AlertsSettingsRow() {
  return null;
}
