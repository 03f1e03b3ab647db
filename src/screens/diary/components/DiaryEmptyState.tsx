import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ListFilter from 'lucide-react-native/icons/list-filter';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components';
import { type DiaryFilter, hasSearchText } from '@/services/diaryList/diaryDay';
import { openEntrySheet } from '@/stores/entrySheet.store';

interface DiaryEmptyStateProps {
  filter: DiaryFilter;
  onClearFilter: () => void;
}

export function DiaryEmptyState({ filter, onClearFilter }: DiaryEmptyStateProps) {
  const { type, searchText, newestDayIndex } = filter;
  const showAllAction = { label: 'Show all entries', onPress: onClearFilter };

  if (hasSearchText(filter)) {
    const isNarrowed = type !== null || newestDayIndex !== null;
    return (
      <EmptyState
        icon={SearchX}
        title={`No matches for “${searchText}”`}
        message={
          isNarrowed
            ? 'Only the selected type and dates were searched.'
            : 'Search looks in notes and in the names of foods, insulins and medications.'
        }
        action={showAllAction}
      />
    );
  }
  if (newestDayIndex !== null) {
    return (
      <EmptyState
        icon={CalendarSearch}
        title="Nothing logged for this filter"
        message="Try a later date, or show your whole diary."
        action={showAllAction}
      />
    );
  }
  if (type !== null) {
    return (
      <EmptyState
        icon={ListFilter}
        title="Nothing logged for this filter"
        message="Entries of this type will appear here."
        action={{ label: 'Log one now', onPress: () => openEntrySheet({ mode: 'add', type }) }}
      />
    );
  }
  return (
    <EmptyState
      icon={NotebookPen}
      title="Your diary starts here"
      message="Everything you log appears here, day by day."
      action={{ label: 'Log your first entry', onPress: () => openEntrySheet() }}
    />
  );
}
