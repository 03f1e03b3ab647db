export function SensorStatusChip() {
  return null;
}
