import { Dialog } from 'heroui-native/dialog';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { resolveConfirmation, useOverlayStore } from './overlays';
import { SurfaceContext } from './theme';
import { useAnnouncement } from './useAnnouncement';

const MIN_VERTICAL_MARGIN = 16;
const CONTENT_ANIMATION = { entering: FadeIn.duration(150), exiting: FadeOut.duration(100) };

/** Renders the dialog of `requestConfirmation`. */
export function ConfirmationDialog() {
  const confirmation = useOverlayStore((state) => state.confirmation);
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useAnnouncement(confirmation?.title);
  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  const { alternativeAction } = confirmation;
  const verticalMargin = Math.max(MIN_VERTICAL_MARGIN, insets.top, insets.bottom);
  return (
    <Dialog isOpen onOpenChange={() => resolveConfirmation(false)}>
      {/* A full-window overlay would appear above the app lock. */}
      <Dialog.Portal disableFullWindowOverlay>
        <Dialog.Overlay accessible={false} tabIndex={-1} />
        <Dialog.Content
          isSwipeable={false}
          onAccessibilityEscape={() => resolveConfirmation(false)}
          animation={CONTENT_ANIMATION}
          className="gap-5 border border-separator"
          style={{ maxHeight: height - 2 * verticalMargin }}
        >
          <ScrollView
            alwaysBounceVertical={false}
            persistentScrollbar
            contentContainerClassName="gap-1.5"
          >
            <Dialog.Title maxFontSizeMultiplier={1.6} className="text-xl font-bold">
              {title}
            </Dialog.Title>
            {message ? (
              <Dialog.Description maxFontSizeMultiplier={2}>{message}</Dialog.Description>
            ) : null}
          </ScrollView>
          <SurfaceContext value>
            <View className="gap-2">
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                onPress={() => resolveConfirmation(true)}
              />
              {alternativeAction && (
                <Button
                  label={alternativeAction.label}
                  variant="secondary"
                  onPress={() => {
                    resolveConfirmation(false);
                    alternativeAction.onPress();
                  }}
                />
              )}
              <Button
                label={cancelLabel}
                variant="secondary"
                onPress={() => resolveConfirmation(false)}
              />
            </View>
          </SurfaceContext>
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog>
  );
}
