export function FoodResponse(_props: { foodId: string }) {
  return null;
}
