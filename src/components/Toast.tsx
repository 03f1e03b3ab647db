import {
  Toast as HeroToast,
  ToastProvider,
  useToast,
  type ToastComponentProps,
} from 'heroui-native/toast';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import { hideToast, useOverlayStore, type ToastOptions } from './overlays';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const SHORT_TIMEOUT_MS = 3_500;
const LONG_TIMEOUT_MS = 10_000;
/** Clears the tab bar, its add button and a footer's Save button. */
const BOTTOM_OFFSET = 88;
const SIDE_OFFSET = 16;
const TOAST_ANIMATION = { entering: { bottom: FadeInDown.duration(180) } };

function ToastContent({ options, ...props }: ToastComponentProps & { options: ToastOptions }) {
  const { message, kind, action } = options;
  // iOS has no live regions, so both platforms use an announcement instead.
  useAnnouncement(message);
  return (
    <HeroToast
      {...props}
      placement="bottom"
      aria-live="off"
      animation={TOAST_ANIMATION}
      className="min-h-13 flex-row flex-wrap items-center justify-end bg-foreground px-4 py-1 shadow-none"
    >
      {/* heroui disables its swipe under reduced motion, so a tap also dismisses the toast. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={hideToast}
        className="min-h-11 shrink grow basis-40 flex-row items-center gap-2.5 py-2"
      >
        <Icon icon={kind === 'error' ? CircleAlert : CircleCheck} tone="background" />
        <HeroToast.Title role="alert" className="flex-1 text-sm text-background">
          {message}
        </HeroToast.Title>
      </Pressable>
      {action && (
        <HeroToast.Action
          variant="ghost"
          animation={{ highlight: false }}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          className="-mr-3 h-auto min-h-11 min-w-11 px-3 active:opacity-60"
        >
          <Text variant="label" className="font-bold text-background underline">
            {action.label}
          </Text>
        </HeroToast.Action>
      )}
    </HeroToast>
  );
}

/** Keeps heroui's toast queue equal to the one toast in the overlay store. */
function ToastPresenter() {
  const options = useOverlayStore((state) => state.toast);
  const { toast } = useToast();

  useEffect(() => {
    if (!options) return;
    const needsAttention = options.action !== undefined || options.kind === 'error';
    const toastId = toast.show({
      component: (props) => <ToastContent {...props} options={options} />,
      duration: needsAttention ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS,
      onHide: () => {
        const isCurrent = useOverlayStore.getState().toast === options;
        if (isCurrent) hideToast();
      },
    });
    return () => toast.hide(toastId);
  }, [options, toast]);

  return null;
}

/** Renders the message of `showToast`, above the keyboard. */
export function Toast() {
  const { bottom } = useSafeAreaInsets();
  const renderLayer = (children: ReactNode) => (
    <KeyboardStickyView
      nativeID="toast-layer"
      pointerEvents="box-none"
      offset={{ opened: bottom }}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardStickyView>
  );
  return (
    <ToastProvider
      // A full-window overlay would appear above the app lock.
      disableFullWindowOverlay
      insets={{ left: SIDE_OFFSET, right: SIDE_OFFSET, bottom: bottom + BOTTOM_OFFSET }}
      contentWrapper={renderLayer}
    >
      <ToastPresenter />
    </ToastProvider>
  );
}
