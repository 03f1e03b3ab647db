import { useNavigation } from '@react-navigation/native';
import { Surface } from 'heroui-native/surface';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Text } from './Text';
import { SurfaceContext } from './theme';

export interface HeaderProps {
  title: string;
  /** A control at the end of the title row; it wraps below a title that needs the width. */
  accessory?: ReactNode;
}

function HeaderSurface({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <Surface
      className="flex-row items-center gap-3 rounded-t-none px-4 pb-3"
      style={{ paddingTop: insets.top + 12 }}
    >
      <SurfaceContext value>{children}</SurfaceContext>
    </Surface>
  );
}

const TITLE_ROW_CLASSES =
  'min-h-11 flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-3 gap-y-1';

export function TabHeader({ title, accessory }: HeaderProps) {
  return (
    <HeaderSurface>
      <View className={TITLE_ROW_CLASSES}>
        <Text variant="largeTitle" role="heading" className="pl-1">
          {title}
        </Text>
        {accessory}
      </View>
    </HeaderSurface>
  );
}

export function StackHeader({ title, accessory }: HeaderProps) {
  const navigation = useNavigation();
  return (
    <HeaderSurface>
      <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={navigation.goBack} />
      <View className={TITLE_ROW_CLASSES}>
        <Text variant="title" role="heading" className="shrink">
          {title}
        </Text>
        {accessory}
      </View>
    </HeaderSurface>
  );
}
