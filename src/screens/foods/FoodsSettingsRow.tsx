export function FoodsSettingsRow() {
  return null;
}
