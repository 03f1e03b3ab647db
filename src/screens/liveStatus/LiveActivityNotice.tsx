export function LiveActivityNotice() {
  return null;
}
