import { View } from 'react-native';

import { Card, IconTile, Text, useIsLargeText } from '@/components';
import { listQuickActions, type QuickAction } from '@/domain/logging/loggingProfile';
import type { EntryPreset } from '@/services/entry.service';
import type { Services } from '@/services/services';
import { openEntrySheet } from '@/stores/entrySheet.store';
import { useQuery } from '@/stores/useQuery';

import { BASAL_APPEARANCE, ENTRY_TYPE_APPEARANCE, type EntryAppearance } from './entryAppearance';

const TILES: Record<QuickAction, EntryAppearance & { label: string; preset: EntryPreset }> = {
  meal: { label: 'Meal', preset: { type: 'meal' }, ...ENTRY_TYPE_APPEARANCE.meal },
  glucose: { label: 'Glucose', preset: { type: 'glucose' }, ...ENTRY_TYPE_APPEARANCE.glucose },
  correction: {
    label: 'Correction',
    preset: { type: 'insulin', doseKind: 'correction' },
    ...ENTRY_TYPE_APPEARANCE.insulin,
  },
  basal: { label: 'Basal', preset: { type: 'insulin', doseKind: 'basal' }, ...BASAL_APPEARANCE },
  activity: { label: 'Activity', preset: { type: 'activity' }, ...ENTRY_TYPE_APPEARANCE.activity },
  weight: { label: 'Weight', preset: { type: 'weight' }, ...ENTRY_TYPE_APPEARANCE.weight },
};

const queryActions = (services: Services) => listQuickActions(services.entry.getLoggingProfile());

/** Tiles that open the forms that the user's profile needs most. */
export function QuickActions() {
  const actions = useQuery(queryActions, ['profile', 'readings', 'day']);
  const isStacked = useIsLargeText();
  return (
    <View className={isStacked ? 'gap-3' : 'flex-row gap-3'}>
      {actions.map((action) => {
        const { label, preset, icon, tone } = TILES[action];
        return (
          <Card
            key={action}
            aria-label={`Add ${label.toLowerCase()}`}
            onPress={() => openEntrySheet({ mode: 'add', ...preset })}
            className={
              isStacked
                ? 'flex-row items-center'
                : 'min-h-24 flex-1 items-center justify-center gap-2 p-1'
            }
          >
            <IconTile icon={icon} tone={tone} />
            <Text variant="label" className="shrink">
              {label}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}
