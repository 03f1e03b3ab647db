export function ImportHistoryButton() {
  return null;
}
