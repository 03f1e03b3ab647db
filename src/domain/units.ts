export type GlucoseUnit = 'mmol' | 'mgdl';
export type WeightUnit = 'kg' | 'lb';
export type A1cUnit = 'percent' | 'mmolMol';

export const GLUCOSE_UNIT_LABELS: Record<GlucoseUnit, string> = { mmol: 'mmol/L', mgdl: 'mg/dL' };
export const A1C_UNIT_LABELS: Record<A1cUnit, string> = { percent: '%', mmolMol: 'mmol/mol' };

export const MGDL_PER_MMOL = 18.016;
const KG_PER_LB = 0.45359237;

/** Integer mg/dL, the scale of every glucose comparison: 70 mg/dL equals a threshold of 3.9. */
export function roundToMgdl(valueMmol: number): number {
  return Math.round(valueMmol * MGDL_PER_MMOL);
}

export function convertMgdlToMmol(valueMgdl: number): number {
  return valueMgdl / MGDL_PER_MMOL;
}

export function convertToMmol(value: number, unit: GlucoseUnit): number {
  return unit === 'mmol' ? value : convertMgdlToMmol(value);
}

export function convertToKg(value: number, unit: WeightUnit): number {
  return unit === 'kg' ? value : value * KG_PER_LB;
}

export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return unit === 'kg' ? weightKg : weightKg / KG_PER_LB;
}

// The IFCC-NGSP master equation: mmol/mol = 10.929 * (percent - 2.15).
export function convertToA1cPercent(value: number, unit: A1cUnit): number {
  return unit === 'percent' ? value : value / 10.929 + 2.15;
}

export function convertFromA1cPercent(percent: number, unit: A1cUnit): number {
  return unit === 'percent' ? percent : (percent - 2.15) * 10.929;
}
