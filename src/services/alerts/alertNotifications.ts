import { ALERT_LABELS, type AlertKind, type GlucoseAlertKind } from '@/domain/alerts';
import type { Formatter } from '@/domain/formatter';
import type { SensorReading } from '@/domain/readings';
import type { ZonedTime } from '@/domain/time';
import { TREND_LABELS } from '@/domain/trend';
import type { LocalNotification } from '@/platform/notifications/notifications';

export const ALERT_ID_PREFIX = 'alert-';

export function getAlertNotificationId(kind: AlertKind): string {
  return ALERT_ID_PREFIX + kind;
}

function buildAlertNotification(kind: AlertKind, title: string, body: string): LocalNotification {
  const id = getAlertNotificationId(kind);
  return { id, channel: kind, title, body, data: { alertKind: kind }, isSnoozable: true };
}

/** States the time of the reading, because a notification stays on screen as the reading ages. */
export function buildGlucoseNotification(
  kind: GlucoseAlertKind,
  reading: SensorReading,
  formatter: Formatter,
): LocalNotification {
  const valueText = `${formatter.formatGlucoseValue(reading.glucose)} ${formatter.glucoseUnitLabel}`;
  const sentences = [
    `Sensor reading at ${formatter.formatTime(reading)}`,
    reading.trend ? `, ${TREND_LABELS[reading.trend]}.` : '.',
    reading.glucose.flag === 'belowRange' ? ' Below the range your sensor can measure.' : '',
    reading.glucose.flag === 'aboveRange' ? ' Above the range your sensor can measure.' : '',
  ];
  return buildAlertNotification(kind, `${ALERT_LABELS[kind]}: ${valueText}`, sentences.join(''));
}

export function buildNoReadingsNotification(
  lastReadingTime: ZonedTime,
  formatter: Formatter,
): LocalNotification {
  return buildAlertNotification(
    'noReadings',
    `No readings since ${formatter.formatTime(lastReadingTime)}`,
    'Evenday can’t alert you to lows or highs until readings return. Check your sensor.',
  );
}

export const TEST_NOTIFICATION: LocalNotification = {
  id: `${ALERT_ID_PREFIX}test`,
  channel: 'low',
  title: 'Test alert',
  body: 'This is how a glucose alert looks and sounds. It is not a reading.',
  data: {},
};
