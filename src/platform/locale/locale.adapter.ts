import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { LocaleSettings } from '@/domain/formatter';

export function readLocaleSettings(): LocaleSettings {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    regionCode: locale.regionCode,
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupingSeparator: locale.digitGroupingSeparator ?? '',
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}
