import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { Portal } from 'heroui-native/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetContext } from './FieldInput';
import { registerOpenSheet } from './overlays';
import { Text } from './Text';
import { SurfaceContext } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useBackButton } from './useBackButton';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

export const SHEET_PORTAL_HOST = 'sheets';
const TRANSITION_MS = 200;

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** A control at the end of the title row. */
  accessory?: ReactNode;
  /** Stays visible at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Called when the user dismisses the sheet; must set `isOpen` to false. */
  onClose: () => void;
  /** Runs before a dismissal by swipe, backdrop or back button; false keeps the sheet open. */
  confirmClose?: () => boolean | Promise<boolean>;
  children: ReactNode;
}

// Gorhom takes the footer as a component type. Passing its content by context keeps that type
// stable, so the footer's buttons are not remounted on each render.
const FooterContentContext = createContext<ReactNode>(null);

function SheetFooter(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{useContext(FooterContentContext)}</BottomSheetFooter>;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View pointerEvents="none" style={style} className="rounded-t-4xl bg-surface" />;
}

function SheetHandle() {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-muted/50" />
    </View>
  );
}

function OpenSheet({ title, accessory, footer, onClose, confirmClose, children }: SheetProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const { scrollViewProps, contentProps } = useScrollToFocusedInput(footerHeight);

  async function requestClose() {
    if (confirmClose && !(await confirmClose())) {
      sheetRef.current?.snapToIndex(0);
      return;
    }
    Keyboard.dismiss();
    onClose();
  }

  useEffect(registerOpenSheet, []);
  useBackButton(requestClose);
  useAnnouncement(title);

  const footerContent = (
    <View
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      className="gap-2 bg-surface px-4 pt-2"
      style={{ paddingBottom: insets.bottom + 12 }}
    >
      {footer}
    </View>
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={requestClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        entering={FadeIn.duration(TRANSITION_MS)}
        exiting={FadeOut.duration(TRANSITION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={requestClose}
          className="flex-1 bg-backdrop"
        />
      </Animated.View>
      <Animated.View
        exiting={SlideOutDown.duration(TRANSITION_MS)}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <FooterContentContext value={footerContent}>
          <BottomSheet
            ref={sheetRef}
            // The default groups all of the content into one accessibility element on iOS.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            keyboardBlurBehavior="restore"
            // An edge-to-edge window is not resized for the keyboard, so the sheet has to move.
            android_keyboardInputMode="adjustPan"
            topInset={insets.top + 24}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            footerComponent={footer ? SheetFooter : undefined}
            onClose={requestClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled" {...scrollViewProps}>
              <View
                {...contentProps}
                className="gap-3 px-4"
                style={{ paddingBottom: footer ? footerHeight + 8 : insets.bottom + 16 }}
              >
                <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
                  <Text variant="title" role="heading" className="shrink">
                    {title}
                  </Text>
                  {accessory}
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </FooterContentContext>
      </Animated.View>
    </View>
  );
}

/**
 * A bottom sheet that is as high as its content. It renders in `OverlayHost`, so a context that its
 * content needs has to be provided inside it.
 */
export function Sheet(props: SheetProps) {
  const portalName = useId();

  // The sheet avoids only its own inputs' keyboard; that of a search field would cover it.
  useLayoutEffect(() => {
    if (props.isOpen) Keyboard.dismiss();
  }, [props.isOpen]);

  if (!props.isOpen) return null;
  return (
    <Portal name={portalName} hostName={SHEET_PORTAL_HOST}>
      <SurfaceContext value>
        <SheetContext value>
          <OpenSheet {...props} />
        </SheetContext>
      </SurfaceContext>
    </Portal>
  );
}
