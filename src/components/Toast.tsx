import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import { hideToast, useOverlayStore } from './overlays';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const SHORT_TIMEOUT_MS = 3_500;
const LONG_TIMEOUT_MS = 10_000;
/** Clears the tab bar, its add button and a footer's Save button. */
const BOTTOM_OFFSET = 88;

/** Renders the message of `showToast`. Only its action takes touches. */
export function Toast() {
  const toast = useOverlayStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const needsAttention = toast.action !== undefined || toast.kind === 'error';
    const timer = setTimeout(hideToast, needsAttention ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, kind, action } = toast;
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      offset={{ opened: insets.bottom }}
      style={{ position: 'absolute', left: 16, right: 16, bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <Animated.View entering={FadeInDown.duration(180)} pointerEvents="box-none">
        <View
          pointerEvents="box-none"
          className="min-h-13 flex-row flex-wrap items-center justify-end rounded-3xl bg-foreground px-4 py-1"
        >
          <View
            pointerEvents="none"
            className="shrink grow basis-40 flex-row items-center gap-2.5 py-2"
          >
            <Icon icon={kind === 'error' ? CircleAlert : CircleCheck} tone="background" />
            <Text variant="label" role="alert" className="flex-1 text-background">
              {message}
            </Text>
          </View>
          {action && (
            <Pressable
              role="button"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
              className="min-h-11 min-w-11 justify-center pl-3 active:opacity-60"
            >
              <Text variant="label" className="font-bold text-background underline">
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}
