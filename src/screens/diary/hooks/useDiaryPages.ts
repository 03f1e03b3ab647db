import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import type { DiaryFilter } from '@/services/diaryList/diaryDay';
import { useServices } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';

/** The loaded days of `filter`, which must be a stable object. Updates only while focused. */
export function useDiaryPages(filter: DiaryFilter) {
  const { diaryList } = useServices();
  const pager = useMemo(() => diaryList.createPager(filter), [diaryList, filter]);
  useFocusEffect(useCallback(() => pager.startUpdates(), [pager]));
  const loadNextPage = useCallback(() => void pager.loadNextPage(), [pager]);
  return { ...useServiceState(pager.pages), loadNextPage };
}
