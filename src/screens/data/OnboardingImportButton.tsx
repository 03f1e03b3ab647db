export function OnboardingImportButton() {
  return null;
}
