export interface Marker {
  x: number;
  amount: number;
}

/**
 * Merges each marker that is closer than `minDistance` to the first of its group, and sums their
 * amounts. A group stays at its first marker. `markers` ascend by `x`.
 */
export function mergeMarkers(markers: readonly Marker[], minDistance: number): Marker[] {
  const groups: Marker[] = [];
  for (const marker of markers) {
    const lastGroup = groups.at(-1);
    if (lastGroup && marker.x - lastGroup.x < minDistance) lastGroup.amount += marker.amount;
    else groups.push({ ...marker });
  }
  return groups;
}
