import Moon from 'lucide-react-native/icons/moon';
import Syringe from 'lucide-react-native/icons/syringe';
import Trash from 'lucide-react-native/icons/trash';

import { Card, EmptyState, IconButton, SettingsGroup, SettingsRow } from '@/components';
import type { Insulin } from '@/domain/catalog';
import { INSULIN_KIND_LABELS } from '@/domain/insulins';

interface InsulinListProps {
  insulins: readonly Insulin[];
  onRemove: (insulin: Insulin) => void;
}

export function InsulinList({ insulins, onRemove }: InsulinListProps) {
  if (insulins.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={Syringe}
          tone="insulin"
          title="No insulins yet"
          message="Search for the ones you use, and their names will appear on your doses."
        />
      </Card>
    );
  }
  return (
    <SettingsGroup title="Your insulins">
      {insulins.map((insulin) => (
        <SettingsRow
          key={insulin.id}
          icon={insulin.kind === 'long' ? Moon : Syringe}
          iconTone="insulin"
          title={insulin.name}
          description={INSULIN_KIND_LABELS[insulin.kind]}
          accessory={
            <IconButton
              icon={Trash}
              tone="muted"
              accessibilityLabel={`Remove ${insulin.name}`}
              onPress={() => onRemove(insulin)}
            />
          }
        />
      ))}
    </SettingsGroup>
  );
}
