import { cn } from 'heroui-native/utils';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, type IconComponent, Text, TONE_CLASSES, type Tone } from '@/components';

const ACTIVATION_OFFSET = 20;

/** Hidden from screen readers, which get the same actions from the row itself. */
function ActionLabel({ icon, tone, label }: { icon: IconComponent; tone: Tone; label: string }) {
  return (
    <View
      aria-hidden
      className={cn('min-w-24 items-center justify-center gap-0.5 px-3', TONE_CLASSES[tone].tint)}
    >
      <Icon icon={icon} tone={tone} />
      <Text variant="caption" tone="foreground" className="font-medium">
        {label}
      </Text>
    </View>
  );
}

const renderRepeatLabel = () => <ActionLabel icon={Repeat} tone="link" label="Log again" />;
const renderDeleteLabel = () => <ActionLabel icon={Trash} tone="danger" label="Delete" />;

interface SwipeActionsProps {
  onRepeat: () => void;
  onDelete: () => void;
  onDragChange: (isDragging: boolean) => void;
  children: ReactNode;
}

/** A completed swipe starts its action and closes the row, so a recycled row is never open. */
export function SwipeActions({ onRepeat, onDelete, onDragChange, children }: SwipeActionsProps) {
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
      renderLeftActions={renderRepeatLabel}
      renderRightActions={renderDeleteLabel}
      onSwipeableOpenStartDrag={() => onDragChange(true)}
      onSwipeableClose={() => onDragChange(false)}
      onSwipeableWillOpen={completeSwipe}
    >
      <View className="bg-surface">{children}</View>
    </Swipeable>
  );
}
