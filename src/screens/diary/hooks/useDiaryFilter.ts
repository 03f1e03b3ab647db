import { useEffect, useMemo, useState } from 'react';

import type { EntryType } from '@/domain/entries';
import type { DiaryFilter } from '@/services/diaryList/diaryDay';

const SEARCH_DELAY_MS = 200;

/** The state of the Diary's controls. `typedText` is null while the search field is closed. */
export function useDiaryFilter() {
  const [type, setType] = useState<EntryType | null>(null);
  const [newestDayIndex, setNewestDayIndex] = useState<number | null>(null);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [delayedText, setDelayedText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setDelayedText(typedText ?? ''), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedText]);

  const searchText = typedText ? delayedText.trim() : '';
  const filter = useMemo(
    (): DiaryFilter => ({ type, searchText, newestDayIndex }),
    [type, searchText, newestDayIndex],
  );
  return { filter, typedText, setType, setNewestDayIndex, setTypedText };
}
