export function PrivacySettingsRow() {
  return null;
}
