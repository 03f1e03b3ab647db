export function HealthCards() {
  return null;
}
