import { useEffect, useState } from 'react';

import type { EntryType } from '@/domain/entries';
import { ENTRY_TYPES } from '@/domain/entryTypes';
import { useServices } from '@/stores/ServicesContext';
import { useProfile } from '@/stores/useProfile';

/** The types that get a filter chip: the basic ones of the profile and every type in the diary. */
export function useFilterTypes(): EntryType[] {
  const { diary, diaryList } = useServices();
  const { usesInsulin } = useProfile();
  const [usedTypes, setUsedTypes] = useState<EntryType[]>(['meal', 'glucose']);

  useEffect(() => {
    const addType = (type: EntryType) =>
      setUsedTypes((types) => (types.includes(type) ? types : [...types, type]));
    const scanController = new AbortController();
    void diaryList.scanEntryTypes(addType, scanController.signal);
    const unsubscribe = diary.entryChanges.subscribe(() => {
      const { saved = [] } = diary.entryChanges.getState().changes;
      new Set(saved.map((entry) => entry.type)).forEach(addType);
    });
    return () => {
      scanController.abort();
      unsubscribe();
    };
  }, [diary, diaryList]);

  return ENTRY_TYPES.filter(
    (type) => usedTypes.includes(type) || (type === 'insulin' && usesInsulin),
  );
}
