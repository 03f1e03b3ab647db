import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { PressableFeedback } from 'heroui-native/pressable-feedback';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { Pressable, View } from 'react-native';
import { Icon, Text, type IconComponent } from '@/components';
import { openEntrySheet } from '@/stores/entrySheet.store';
import type { TabParamList } from './routes';
import { usePreloadedTabs } from './usePreloadedTabs';

const TAB_ICONS: Record<keyof TabParamList, IconComponent> = {
  Today: House,
  Diary: NotebookText,
  Insights: ChartLine,
  Settings,
};

function AddButton() {
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 -top-4 items-center">
      <View className="rounded-full bg-background p-1">
        <PressableFeedback
          role="button"
          aria-label="Add entry"
          onPress={() => openEntrySheet()}
          className="size-16 items-center justify-center rounded-full bg-accent"
        >
          <PressableFeedback.Highlight />
          <Icon icon={Plus} tone="onAccent" size={30} />
        </PressableFeedback>
      </View>
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  usePreloadedTabs(navigation);
  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    const tone = isSelected ? 'foreground' : 'muted';

    function selectTab() {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(route.name);
    }

    return (
      <Pressable
        key={route.key}
        role="tab"
        aria-label={route.name}
        aria-selected={isSelected}
        onPress={selectTab}
        className="h-15 flex-1 items-center justify-center gap-0.5 pt-1 active:opacity-60"
      >
        <Icon
          icon={TAB_ICONS[route.name as keyof TabParamList]}
          tone={tone}
          size={24}
          strokeWidth={isSelected ? 2.3 : 1.8}
        />
        <Text
          tone={tone}
          maxFontSizeMultiplier={1.1}
          numberOfLines={1}
          className="text-[12px] leading-4 font-medium"
        >
          {route.name}
        </Text>
      </Pressable>
    );
  });

  return (
    <View className="bg-background">
      <View
        role="tablist"
        className="flex-row rounded-t-3xl bg-surface px-1"
        style={{ paddingBottom: Math.max(insets.bottom, 6) }}
      >
        {tabs.slice(0, 2)}
        <View className="w-19" />
        {tabs.slice(2)}
      </View>
      <AddButton />
    </View>
  );
}
