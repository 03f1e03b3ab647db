export function SensorNotice() {
  return null;
}
