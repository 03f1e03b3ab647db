import { SettingsGroup, SettingsLinkRow, Text } from '@/components';
import type { ImportRecord } from '@/domain/imports';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useServiceState } from '@/stores/useServiceState';

import { formatPeriod } from '../formatting';

export function PastImports({ onUndo }: { onUndo: (record: ImportRecord) => void }) {
  const history = useServiceState(useServices().fileImport.history);
  const formatter = useFormatter();
  if (history.length === 0) return null;
  const hasIncompleteImport = history.some((record) => !record.isComplete);
  return (
    <SettingsGroup
      title="Your imports"
      footer={
        hasIncompleteImport ? 'To complete an import, choose the same file again.' : undefined
      }
    >
      {[...history].reverse().map((record) => {
        const period = formatPeriod(record, formatter);
        const description = record.isComplete ? period : `Incomplete · ${period}`;
        return (
          <SettingsLinkRow
            key={record.id}
            title={record.name}
            description={description}
            descriptionTone={record.isComplete ? undefined : 'high'}
            accessibilityLabel={`${record.name}, ${description}, Undo`}
            accessory={
              <Text variant="label" tone="link">
                Undo
              </Text>
            }
            onPress={() => onUndo(record)}
          />
        );
      })}
    </SettingsGroup>
  );
}
