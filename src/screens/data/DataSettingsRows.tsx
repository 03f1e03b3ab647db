export function DataSettingsRows() {
  return null;
}
