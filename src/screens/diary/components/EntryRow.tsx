import { memo, useState } from 'react';
import type { AccessibilityActionEvent } from 'react-native';

import type { Entry } from '@/domain/entries';
import { describeEntry } from '@/domain/entryTypes';
import { classifyGlucose, GLUCOSE_RANGE_LABELS } from '@/domain/glucose';
import { getTargetRange } from '@/domain/profile';
import { getEntryAppearance } from '@/screens/entry/entryAppearance';
import { useDeleteEntry } from '@/screens/entry/useDeleteEntry';
import { openEntrySheet } from '@/stores/entrySheet.store';
import { useFormatter } from '@/stores/useFormatter';
import { useProfile } from '@/stores/useProfile';

import { RowContent } from './RowContent';
import { SwipeActions } from './SwipeActions';

const ACCESSIBILITY_ACTIONS = [
  { name: 'repeat', label: 'Log again' },
  { name: 'delete', label: 'Delete' },
];

const SOURCE_LABELS: Record<Entry['source'], string | null> = {
  manual: null,
  health: 'From Health',
  import: 'Imported',
};

export const EntryRow = memo(function EntryRow({ entry }: { entry: Entry }) {
  const formatter = useFormatter();
  const target = getTargetRange(useProfile());
  const confirmDeletion = useDeleteEntry();
  const [isSwiping, setIsSwiping] = useState(false);

  const { title, detail, value, unit } = describeEntry(entry, formatter);
  const { icon, tone } = getEntryAppearance(entry);
  const range = entry.type === 'glucose' ? classifyGlucose(entry.glucose, target) : undefined;
  const outOfTargetRange = range === 'inRange' ? undefined : range;

  // The touch that ends a swipe must not also count as a tap.
  const editEntry = () => !isSwiping && openEntrySheet({ mode: 'edit', entry });
  const repeatEntry = () => openEntrySheet({ mode: 'repeat', entry });
  const deleteEntry = () => void confirmDeletion(entry);

  function performAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'repeat') repeatEntry();
    if (nativeEvent.actionName === 'delete') deleteEntry();
  }

  return (
    <SwipeActions
      onRepeat={repeatEntry}
      onDelete={deleteEntry}
      isSwiping={isSwiping}
      onSwipingChange={setIsSwiping}
    >
      <RowContent
        icon={icon}
        tone={range ?? tone}
        title={title}
        details={[
          formatter.formatTime(entry),
          detail,
          outOfTargetRange ? GLUCOSE_RANGE_LABELS[outOfTargetRange] : null,
          SOURCE_LABELS[entry.source],
        ]}
        note={entry.note}
        value={value}
        unit={unit}
        valueTone={outOfTargetRange}
        accessibilityHint="Opens this entry for editing"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={performAccessibilityAction}
        onPress={editEntry}
      />
    </SwipeActions>
  );
});
