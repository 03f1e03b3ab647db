import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { Button, Notice, SettingsChoiceRow, SettingsGroup } from '@/components';
import type { ExportPeriod } from '@/services/export.service';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useTodayIndex } from '@/stores/useNow';

import { DayField } from './components/DayField';
import { TaskScreen } from './components/TaskScreen';
import { formatPeriod } from './formatting';
import { useFileTask } from './hooks/useFileTask';

const DAY_COUNTS = [14, 30, 90] as const;
type PeriodChoice = (typeof DAY_COUNTS)[number] | 'everything' | 'custom';

const EXPORT_TASK = {
  title: 'Creating the file',
  failureMessage: 'The file could not be created. Check free storage and try again.',
};

export function ExportScreen() {
  const { csvExport } = useServices();
  const formatter = useFormatter();
  const todayIndex = useTodayIndex();
  const task = useFileTask();
  const getRecentPeriod = (dayCount: number): ExportPeriod => ({
    firstDayIndex: todayIndex - dayCount + 1,
    lastDayIndex: todayIndex,
  });
  const [choice, setChoice] = useState<PeriodChoice>(90);
  const [customPeriod, setCustomPeriod] = useState(() => getRecentPeriod(30));
  const isReversed = choice === 'custom' && customPeriod.firstDayIndex > customPeriod.lastDayIndex;

  function getPeriod(): ExportPeriod | null {
    if (choice === 'everything') return null;
    return choice === 'custom' ? customPeriod : getRecentPeriod(choice);
  }

  async function shareCsv() {
    const result = await task.runTask(EXPORT_TASK, (options) =>
      csvExport.shareCsv(getPeriod(), options),
    );
    if (result?.value !== 'empty') return;
    const message =
      choice === 'everything'
        ? 'Your diary is empty.'
        : 'Nothing was logged in this period. Choose another one.';
    task.setNotice({ kind: 'info', title: 'Nothing to export', message });
  }

  const getChoiceProps = (value: PeriodChoice) => ({
    isSelected: choice === value,
    onPress: () => {
      setChoice(value);
      task.setNotice(null);
    },
  });

  return (
    <TaskScreen
      title="Export CSV"
      task={task}
      footer={<Button icon={Share} label="Export" isDisabled={isReversed} onPress={shareCsv} />}
    >
      <SettingsGroup title="Period">
        {DAY_COUNTS.map((dayCount) => (
          <SettingsChoiceRow
            key={dayCount}
            title={`Last ${dayCount} days`}
            description={formatPeriod(getRecentPeriod(dayCount), formatter)}
            {...getChoiceProps(dayCount)}
          />
        ))}
        <SettingsChoiceRow title="Everything" {...getChoiceProps('everything')} />
        <SettingsChoiceRow title="Choose dates" {...getChoiceProps('custom')} />
      </SettingsGroup>
      {choice === 'custom' && (
        <>
          <DayField
            label="From"
            dayIndex={customPeriod.firstDayIndex}
            onChange={(firstDayIndex) => setCustomPeriod({ ...customPeriod, firstDayIndex })}
          />
          <DayField
            label="To"
            dayIndex={customPeriod.lastDayIndex}
            onChange={(lastDayIndex) => setCustomPeriod({ ...customPeriod, lastDayIndex })}
            error={isReversed ? 'Choose a date on or after the first one' : undefined}
          />
        </>
      )}
      <Notice
        title="For a spreadsheet"
        message={`One row for each sensor reading and entry, with its time and note. Glucose is in ${formatter.glucoseUnitLabel}. To move to a new phone, use a backup instead.`}
      />
    </TaskScreen>
  );
}
