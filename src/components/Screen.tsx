import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StackHeader, TabHeader, type HeaderProps } from './Header';

const CONTENT_STYLE = { flexGrow: 1, gap: 12, paddingHorizontal: 16, paddingTop: 12 } as const;
/** Keeps a focused field's error message visible above the keyboard. */
const FOCUSED_FIELD_MARGIN = 64;

/** Bottom padding that lets a tab's last row scroll clear of the raised add button. */
export const TAB_CONTENT_BOTTOM_PADDING = 32;

interface TabScreenProps extends HeaderProps {
  children: ReactNode;
  /** Set to false when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
}

export function TabScreen({ title, accessory, children, isScrollable = true }: TabScreenProps) {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <View className="flex-1 bg-background">
      <TabHeader title={title} accessory={accessory} />
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[CONTENT_STYLE, { paddingBottom: TAB_CONTENT_BOTTOM_PADDING }]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

interface ScreenLayoutProps {
  header?: ReactNode;
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set to false when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
}

/** A full-screen layout that respects safe areas and the keyboard. It needs no navigator. */
export function ScreenLayout({ header, children, footer, isScrollable = true }: ScreenLayoutProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: header ? 0 : insets.top }}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={FOCUSED_FIELD_MARGIN + (footer ? footerHeight - insets.bottom : 0)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          style={{ flex: 1 }}
          contentContainerStyle={[
            CONTENT_STYLE,
            { paddingBottom: 16 + (footer ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            className="gap-2 bg-background px-4 pt-3"
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** A screen of the root stack, with a back button. */
export function Screen({
  title,
  accessory,
  ...props
}: HeaderProps & Omit<ScreenLayoutProps, 'header'>) {
  return <ScreenLayout header={<StackHeader title={title} accessory={accessory} />} {...props} />;
}
