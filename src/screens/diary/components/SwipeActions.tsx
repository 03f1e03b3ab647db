import { cn } from 'heroui-native/utils';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text, TONE_CLASSES } from '@/components';

const ACTIVATION_OFFSET = 20;

const ACTIONS = {
  repeat: { icon: Repeat, tone: 'link', label: 'Log again' },
  delete: { icon: Trash, tone: 'danger', label: 'Delete' },
} as const;

interface ActionLabelProps {
  action: keyof typeof ACTIONS;
  isRevealed: boolean;
}

/** Has its width from the start, because a swipe measures it, and its content only when revealed. */
function ActionLabel({ action, isRevealed }: ActionLabelProps) {
  const { icon, tone, label } = ACTIONS[action];
  return (
    <View
      aria-hidden
      className={cn('w-28 items-center justify-center gap-0.5', TONE_CLASSES[tone].tint)}
    >
      {isRevealed && (
        <>
          <Icon icon={icon} tone={tone} />
          <Text variant="caption" tone="foreground" className="text-center font-medium">
            {label}
          </Text>
        </>
      )}
    </View>
  );
}

interface SwipeActionsProps {
  /** True from the start of a drag until the row is closed again. */
  isSwiping: boolean;
  onSwipingChange: (isSwiping: boolean) => void;
  onRepeat: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** A completed swipe starts its action and closes the row, so a recycled row is never open. */
export function SwipeActions({
  isSwiping,
  onSwipingChange,
  onRepeat,
  onDelete,
  children,
}: SwipeActionsProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function completeSwipe(direction: SwipeDirection) {
    swipeableRef.current?.close();
    if (direction === SwipeDirection.LEFT) onDelete();
    else onRepeat();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      dragOffsetFromLeftEdge={ACTIVATION_OFFSET}
      dragOffsetFromRightEdge={ACTIVATION_OFFSET}
      renderLeftActions={() => <ActionLabel action="repeat" isRevealed={isSwiping} />}
      renderRightActions={() => <ActionLabel action="delete" isRevealed={isSwiping} />}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableWillOpen={completeSwipe}
      onSwipeableClose={() => onSwipingChange(false)}
    >
      <View className="bg-surface">{children}</View>
    </Swipeable>
  );
}
