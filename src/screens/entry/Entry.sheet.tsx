export function EntrySheet() {
  return null;
}
