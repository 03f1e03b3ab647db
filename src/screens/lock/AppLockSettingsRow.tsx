export function AppLockSettingsRow() {
  return null;
}
