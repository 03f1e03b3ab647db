import type { Food, Insulin, Medication } from '@/domain/catalog';

function defineFood(name: string, portionG: number, per100G: readonly number[]): Food {
  const [carbsPer100G = 0, kcalPer100G = null, proteinPer100G = null, fatPer100G = null] = per100G;
  return {
    id: `food-${name.toLowerCase().replaceAll(' ', '-')}`,
    name,
    updatedAtMs: 0,
    portionG,
    carbsPer100G,
    kcalPer100G,
    proteinPer100G,
    fatPer100G,
  };
}

export const BREAKFASTS = [
  defineFood('Porridge', 300, [16, 105, 4, 3]),
  defineFood('Toast and eggs', 200, [18, 190, 11, 8]),
  defineFood('Müsli and yoghurt', 250, [22, 150, 6, 4]),
];

export const LUNCHES = [
  defineFood('Rice bowl', 400, [15, 130, 7, 4]),
  defineFood('Chicken wrap', 220, [22, 205, 12, 7]),
  defineFood('Lentil soup', 450, [10, 75, 4, 2]),
];

export const DINNERS = [
  defineFood('Pasta al pomodoro', 380, [21, 140, 5, 4]),
  defineFood('Salmon and potatoes', 420, [11, 135, 9, 6]),
  defineFood('Vegetable curry', 450, [16, 120, 4, 4]),
];

export const SNACKS = [
  defineFood('Apple', 125, [12, 52, 0, 0]),
  defineFood('Crème caramel', 110, [20, 120, 4, 3]),
];

export const FOODS = [...BREAKFASTS, ...LUNCHES, ...DINNERS, ...SNACKS];

export const RAPID_INSULIN: Insulin = {
  id: 'insulin-rapid',
  name: 'NovoRapid',
  rxcui: '51428',
  kind: 'rapid',
  updatedAtMs: 0,
};

export const LONG_INSULIN: Insulin = {
  id: 'insulin-long',
  name: 'Tresiba',
  rxcui: '1670012',
  kind: 'long',
  updatedAtMs: 0,
};

export const METFORMIN: Medication = {
  id: 'medication-metformin',
  name: 'Metformin',
  usualDose: 500,
  doseUnit: 'mg',
  updatedAtMs: 0,
};

export const RAMIPRIL: Medication = {
  id: 'medication-ramipril',
  name: 'Ramipril',
  usualDose: 5,
  doseUnit: 'mg',
  updatedAtMs: 0,
};

export const LOW_TREATMENT = { name: 'Apple juice', carbsG: 15 };
