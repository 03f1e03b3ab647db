import { cn } from 'heroui-native/utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { TONE_CLASSES, useIsLargeText } from './theme';
import { useAnnouncement } from './useAnnouncement';

const NOTICE_KINDS = {
  info: { tone: 'link', icon: Info },
  success: { tone: 'inRange', icon: CircleCheck },
  warning: { tone: 'high', icon: TriangleAlert },
  error: { tone: 'danger', icon: CircleAlert },
} as const;

interface NoticeProps {
  kind?: keyof typeof NOTICE_KINDS;
  title?: string;
  message: string;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

/** An inline banner. An error is also spoken when it appears. */
export function Notice({ kind = 'info', title, message, icon, action }: NoticeProps) {
  const { tone, icon: defaultIcon } = NOTICE_KINDS[kind];
  useAnnouncement(kind === 'error' ? message : undefined);
  return (
    <View
      className={cn(
        'gap-x-3 gap-y-1 rounded-2xl bg-surface p-3.5',
        !useIsLargeText() && 'flex-row',
      )}
    >
      <View className={cn('absolute inset-0 rounded-2xl', TONE_CLASSES[tone].tint)} />
      <Icon icon={icon ?? defaultIcon} tone={tone} />
      <View className="shrink grow gap-0.5">
        {title ? (
          <Text variant="label" className="font-semibold">
            {title}
          </Text>
        ) : null}
        <Text variant="label" role={kind === 'error' ? 'alert' : undefined} className="font-normal">
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="-mb-2.5 min-h-11 justify-center self-start py-2.5 active:opacity-60"
          >
            <Text variant="label" className="font-semibold underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
