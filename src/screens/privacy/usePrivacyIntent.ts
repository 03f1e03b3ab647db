export function usePrivacyIntent(): void {}
