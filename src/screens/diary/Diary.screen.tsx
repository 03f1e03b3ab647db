import { useIsFocused } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { View } from 'react-native';

import { IconButton, TabScreen, TextField, useBackButton } from '@/components';

import { DiaryList } from './components/DiaryList';
import { JumpToDateButton, JumpToDateNotice } from './components/JumpToDate';
import { TypeChips } from './components/TypeChips';
import { useDiaryFilter } from './hooks/useDiaryFilter';

export function DiaryScreen() {
  const { filter, typedText, setType, setNewestDayIndex, setTypedText } = useDiaryFilter();
  const isSearchOpen = typedText !== null;
  useBackButton(() => setTypedText(null), useIsFocused() && isSearchOpen);

  const clearFilter = useCallback(() => {
    setType(null);
    setNewestDayIndex(null);
    setTypedText(null);
  }, [setType, setNewestDayIndex, setTypedText]);

  const headerButtons = (
    <View className="flex-row gap-2">
      <JumpToDateButton dayIndex={filter.newestDayIndex} onChange={setNewestDayIndex} />
      <IconButton
        icon={isSearchOpen ? X : Search}
        accessibilityLabel={isSearchOpen ? 'Close search' : 'Search'}
        onPress={() => setTypedText(isSearchOpen ? null : '')}
      />
    </View>
  );

  return (
    <TabScreen title="Diary" accessory={headerButtons} isScrollable={false}>
      <View className="gap-1 px-4 pt-2 pb-1">
        {isSearchOpen && (
          <View className="py-1">
            <TextField
              label="Search the diary"
              isLabelHidden
              icon={Search}
              placeholder="Food, insulin, medication or note"
              value={typedText}
              onChangeText={setTypedText}
              autoFocus
              autoCapitalize="none"
              autoCorrect={false}
              clearButtonMode="while-editing"
              enterKeyHint="search"
            />
          </View>
        )}
        <TypeChips value={filter.type} onChange={setType} />
        <JumpToDateNotice dayIndex={filter.newestDayIndex} onChange={setNewestDayIndex} />
      </View>
      <DiaryList filter={filter} onClearFilter={clearFilter} />
    </TabScreen>
  );
}
