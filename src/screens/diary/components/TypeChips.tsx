import { FilterChips } from '@/components';
import type { EntryType } from '@/domain/entries';
import { ENTRY_TYPE_REGISTRY } from '@/domain/entryTypes';

import { useFilterTypes } from '../hooks/useFilterTypes';

interface TypeChipsProps {
  value: EntryType | null;
  onChange: (type: EntryType | null) => void;
}

export function TypeChips({ value, onChange }: TypeChipsProps) {
  const typeOptions = useFilterTypes().map((type) => ({
    value: type,
    label: ENTRY_TYPE_REGISTRY[type].pluralLabel,
  }));
  return (
    <FilterChips
      accessibilityLabel="Filter by type"
      options={[{ value: null, label: 'All' }, ...typeOptions]}
      value={value}
      onChange={onChange}
    />
  );
}
