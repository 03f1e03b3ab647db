import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';

import { Icon, Notice, SettingsGroup, SettingsLinkRow, SettingsRow } from '@/components';
import type { Insulin } from '@/domain/catalog';
import { includesInsulinName, INSULIN_KIND_LABELS } from '@/domain/insulins';
import type { InsulinName } from '@/platform/insulinNames/insulinNames';

import { useInsulinSearch } from '../hooks/useInsulinSearch';

interface InsulinSearchResultsProps {
  query: string;
  insulins: readonly Insulin[];
  onAdd: (insulin: InsulinName) => void;
}

export function InsulinSearchResults({ query, insulins, onAdd }: InsulinSearchResultsProps) {
  const search = useInsulinSearch(query);
  if (search.status === 'failed') {
    return <Notice kind="warning" message="Search unavailable offline — enter name manually" />;
  }
  if (search.status !== 'completed') return null;
  if (search.matches.length === 0) {
    return <Notice message="No insulin with that name is listed. You can enter it manually." />;
  }
  return (
    <SettingsGroup title="Results">
      {search.matches.map((match) =>
        includesInsulinName(insulins, match.name) ? (
          <SettingsRow
            key={match.name}
            title={match.name}
            description="In your list"
            accessory={<Icon icon={Check} tone="inRange" />}
          />
        ) : (
          <SettingsLinkRow
            key={match.name}
            title={match.name}
            description={INSULIN_KIND_LABELS[match.kind]}
            accessibilityLabel={`Add ${match.name}, ${INSULIN_KIND_LABELS[match.kind]}`}
            accessory={<Icon icon={Plus} tone="link" />}
            onPress={() => onAdd(match)}
          />
        ),
      )}
    </SettingsGroup>
  );
}
