export function SensorSettingsRow() {
  return null;
}
