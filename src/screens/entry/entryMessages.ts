import type { Entry } from '@/domain/entries';
import { describeEntry } from '@/domain/entryTypes';
import { formatDuration, type Formatter } from '@/domain/formatter';
import type { DoseWarning } from '@/domain/logging/doseWarnings';
import type { LowTreatment } from '@/domain/logging/lowTreatment';

/** "Rice bowl, 60 g". */
export function summarizeEntry(entry: Entry, formatter: Formatter): string {
  const { title, value, unit } = describeEntry(entry, formatter);
  return value ? `${title}, ${value} ${unit}`.trim() : title;
}

export function formatUnits(units: number, formatter: Formatter): string {
  return `${formatter.formatNumber(units, 3)} u`;
}

export function describeDoseWarning(warning: DoseWarning, formatter: Formatter) {
  const { dose } = warning;
  const unitsText = formatUnits(dose.units, formatter);
  const buttons = { confirmLabel: `Save ${unitsText}`, cancelLabel: 'Go back' };
  if (warning.kind === 'largeDose') {
    return {
      ...buttons,
      title: `Is ${unitsText} right?`,
      message: `That is at least ${Math.floor(dose.units / warning.usualUnits)} times what you usually log. Check that it is what you took.`,
    };
  }
  const { otherDose } = warning;
  const gapText = formatDuration(Math.abs(dose.timeMs - otherDose.timeMs));
  const order = otherDose.timeMs <= dose.timeMs ? 'before' : 'after';
  const otherText = `${formatUnits(otherDose.units, formatter)} at ${formatter.formatTime(otherDose)}`;
  return {
    ...buttons,
    title: 'Log a second basal dose?',
    message: `You logged ${otherText}, ${gapText} ${order} this one.`,
  };
}

/** "Juice, 15 g". */
export function summarizeTreatment({ name, carbsG }: LowTreatment, formatter: Formatter): string {
  return `${name}, ${formatter.formatNumber(carbsG, 1)} g`;
}
