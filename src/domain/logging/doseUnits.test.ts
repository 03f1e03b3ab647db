import { formatDoseUnit } from './doseUnits';

it.each([
  [1, 'tablets', 'tablet'],
  [2, 'tablets', 'tablets'],
  [1, 'mg', 'mg'],
])('formats the unit of %d %s as "%s"', (dose, doseUnit, expectedText) => {
  expect(formatDoseUnit(dose, doseUnit)).toBe(expectedText);
});
