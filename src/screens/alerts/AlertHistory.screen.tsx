import Bell from 'lucide-react-native/icons/bell';

import {
  Card,
  EmptyState,
  Screen,
  SettingsGroup,
  SettingsRow,
  Text,
  useIsLargeText,
  ValueText,
} from '@/components';
import { ALERT_LABELS, type AlertRecord, MAX_ALERT_RECORD_COUNT } from '@/domain/alerts';
import { groupItems } from '@/domain/statistics/aggregates';
import { getLocalDayIndex } from '@/domain/time';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useTodayIndex } from '@/stores/useNow';
import { useServiceState } from '@/stores/useServiceState';

import { ALERT_APPEARANCE } from './alertAppearance';

function AlertRecordRow({ record }: { record: AlertRecord }) {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { icon, tone } = ALERT_APPEARANCE[record.kind];
  const unit = formatter.glucoseUnitLabel;
  const value = record.reading && formatter.formatGlucoseValue(record.reading.glucose);
  const details = [
    formatter.formatTime(record),
    value && isLargeText && `${value} ${unit}`,
    !record.isDelivered && 'Not delivered',
  ];
  return (
    <SettingsRow
      icon={icon}
      iconTone={tone}
      title={ALERT_LABELS[record.kind]}
      description={details.filter(Boolean).join(' · ')}
      descriptionTone={record.isDelivered ? undefined : 'danger'}
      accessory={value && !isLargeText ? <ValueText value={value} unit={unit} /> : null}
    />
  );
}

export function AlertHistoryScreen() {
  const records = useServiceState(useServices().alerts.history);
  const formatter = useFormatter();
  const todayIndex = useTodayIndex();
  return (
    <Screen title="Alert history">
      {records.length === 0 && (
        <Card>
          <EmptyState
            icon={Bell}
            title="No alerts yet"
            message="Low, high and no-readings alerts are listed here after they are sent."
          />
        </Card>
      )}
      {[...groupItems(records, getLocalDayIndex)].map(([dayIndex, dayRecords]) => (
        <SettingsGroup key={dayIndex} title={formatter.formatRelativeDate(dayIndex, todayIndex)}>
          {dayRecords.map((record) => (
            <AlertRecordRow
              key={`${record.kind}-${record.timeMs}-${record.isDelivered}`}
              record={record}
            />
          ))}
        </SettingsGroup>
      ))}
      {records.length === MAX_ALERT_RECORD_COUNT && (
        <Text variant="caption" className="px-3">
          Evenday keeps the latest {MAX_ALERT_RECORD_COUNT} alerts.
        </Text>
      )}
    </Screen>
  );
}
