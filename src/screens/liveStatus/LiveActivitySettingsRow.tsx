export function LiveActivitySettingsRow() {
  return null;
}
