import { getEffectiveMmol, type GlucoseValue } from './glucose';
import type { ProfileSettings } from './profile';
import { DAY_MS, getLocalMinuteOfDay, MINUTE_MS, type ZonedTime } from './time';
import {
  A1C_UNIT_LABELS,
  convertFromA1cPercent,
  convertFromKg,
  GLUCOSE_UNIT_LABELS,
  roundToMgdl,
} from './units';

export interface LocaleSettings {
  languageTag: string;
  regionCode: string | null;
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
  /** 0 is Sunday, as in `Date.getDay`. */
  firstWeekday: number;
}

type DisplayUnits = Pick<ProfileSettings, 'unit' | 'weightUnit' | 'a1cUnit'>;

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayDayMonthYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const FLAG_PREFIXES = { normal: '', belowRange: 'LOW ', aboveRange: 'HIGH ' };

/** Turns stored values into display text, in the user's units and the phone's locale. */
export class Formatter {
  readonly glucoseUnitLabel: string;
  readonly weightUnitLabel: string;
  readonly a1cUnitLabel: string;
  private readonly dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();

  constructor(
    readonly locale: LocaleSettings,
    readonly units: DisplayUnits,
  ) {
    this.glucoseUnitLabel = GLUCOSE_UNIT_LABELS[units.unit];
    this.weightUnitLabel = units.weightUnit;
    this.a1cUnitLabel = A1C_UNIT_LABELS[units.a1cUnit];
  }

  /** Exactly `fractionDigits` decimals, with digit grouping. */
  formatFixed(value: number, fractionDigits: number): string {
    const roundedText = Math.abs(value).toFixed(fractionDigits);
    const [integerPart = '', fractionPart] = roundedText.split('.');
    const sign = value < 0 && Number(roundedText) > 0 ? '−' : '';
    const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, this.locale.groupingSeparator);
    return sign + groupedPart + (fractionPart ? this.locale.decimalSeparator + fractionPart : '');
  }

  /** At most `maxFractionDigits` decimals, without trailing zeros. */
  formatNumber(value: number, maxFractionDigits = 0): string {
    const fractionPart = String(Number(value.toFixed(maxFractionDigits))).split('.')[1] ?? '';
    return this.formatFixed(value, fractionPart.length);
  }

  /** The text of a form field: no digit grouping, so that `parseDecimal` reads it back. */
  formatInput(value: number, maxFractionDigits = 3): string {
    const roundedValue = Number(value.toFixed(maxFractionDigits));
    return String(roundedValue).replace('.', this.locale.decimalSeparator);
  }

  formatGlucose(valueMmol: number): string {
    return this.units.unit === 'mmol'
      ? this.formatFixed(valueMmol, 1)
      : this.formatFixed(roundToMgdl(valueMmol), 0);
  }

  /** "6.2", "LOW 2.2" or "HIGH 22.2". */
  formatGlucoseValue(glucose: GlucoseValue): string {
    return FLAG_PREFIXES[glucose.flag] + this.formatGlucose(getEffectiveMmol(glucose));
  }

  /** "+0.3", "−0.1" or "±0.0": always signed, so that it is never read as a glucose value. */
  formatGlucoseChange(changeMmol: number): string {
    const text = this.formatGlucose(changeMmol);
    if (text === this.formatGlucose(0)) return `±${text}`;
    return changeMmol > 0 ? `+${text}` : text;
  }

  formatWeight(weightKg: number): string {
    return this.formatFixed(convertFromKg(weightKg, this.units.weightUnit), 1);
  }

  formatA1c(percent: number): string {
    const { a1cUnit } = this.units;
    return this.formatFixed(convertFromA1cPercent(percent, a1cUnit), a1cUnit === 'percent' ? 1 : 0);
  }

  /** The wall-clock time at which `time` was recorded. */
  formatTime(time: ZonedTime): string {
    return this.formatMinuteOfDay(getLocalMinuteOfDay(time));
  }

  formatMinuteOfDay(minuteOfDay: number): string {
    const hour = Math.floor(minuteOfDay / 60) % 24;
    const minuteText = String(minuteOfDay % 60).padStart(2, '0');
    return this.locale.uses24HourClock
      ? `${String(hour).padStart(2, '0')}:${minuteText}`
      : `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
  }

  /** An axis label: "18:00" or "6 PM". */
  formatHour(hour: number): string {
    const text = this.formatMinuteOfDay(hour * 60);
    return this.locale.uses24HourClock ? text : text.replace(':00', '');
  }

  formatDate(dayIndex: number, style: DateStyle = 'dayMonth'): string {
    let dateFormat = this.dateFormats.get(style);
    if (!dateFormat) {
      const options = { ...DATE_STYLES[style], timeZone: 'UTC' };
      dateFormat = new Intl.DateTimeFormat(this.locale.languageTag, options);
      this.dateFormats.set(style, dateFormat);
    }
    return dateFormat.format(dayIndex * DAY_MS);
  }

  /** "Today", "Yesterday" or the date, with the year when it differs from today's. */
  formatRelativeDate(dayIndex: number, todayIndex: number): string {
    if (dayIndex === todayIndex) return 'Today';
    if (dayIndex === todayIndex - 1) return 'Yesterday';
    const isSameYear = getYear(dayIndex) === getYear(todayIndex);
    return this.formatDate(dayIndex, isSameYear ? 'weekdayDayMonth' : 'weekdayDayMonthYear');
  }
}

function getYear(dayIndex: number): number {
  return new Date(dayIndex * DAY_MS).getUTCFullYear();
}

/** "35 min", "1 h 36 min" or, from 48 hours, "3 days". Rounds down. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours >= 48) return `${Math.floor(hours / 24)} days`;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatAge(timeMs: number, nowMs: number): string {
  return nowMs - timeMs < MINUTE_MS ? 'just now' : `${formatDuration(nowMs - timeMs)} ago`;
}

/** "1 meal" or "3 meals". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
