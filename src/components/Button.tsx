import { PressableFeedback } from 'heroui-native/pressable-feedback';
import { cn } from 'heroui-native/utils';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useControlBackground, useThemeColors, type ColorName, type Tone } from './theme';

const BUTTON_VARIANTS = {
  primary: { tone: 'onAccent', className: 'bg-accent' },
  secondary: { tone: 'foreground', className: '' },
  danger: { tone: 'danger', className: '' },
  ghost: { tone: 'link', className: 'bg-transparent' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const colors = useThemeColors();
  const background = useControlBackground();
  const { tone, className: variantClassName } = BUTTON_VARIANTS[variant];
  return (
    <PressableFeedback
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={cn(
        'min-h-13 flex-row items-center justify-center gap-2 rounded-[26px] px-5 py-2.5',
        background,
        variantClassName,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      <PressableFeedback.Highlight />
      {isLoading && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isLoading && <Icon icon={icon} tone={tone} />}
      <Text tone={tone} className="shrink text-center font-semibold">
        {label}
      </Text>
    </PressableFeedback>
  );
}

interface PillButtonProps extends Omit<ButtonProps, 'variant' | 'isLoading'> {
  tone?: Tone;
  /** Draws a status dot of this colour before the label. */
  dotTone?: ColorName;
}

/** A compact button. The pill is 36 points high inside a touch target of 44. */
export function PillButton({
  label,
  onPress,
  icon,
  tone = 'foreground',
  dotTone,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: PillButtonProps) {
  const colors = useThemeColors();
  const background = useControlBackground();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={cn(
        'min-h-11 max-w-full justify-center active:opacity-60',
        isDisabled && 'opacity-50',
        className,
      )}
    >
      <View
        className={cn(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-3xl px-3.5 py-1.5',
          background,
        )}
      >
        {dotTone && (
          <View className="size-2 rounded-full" style={{ backgroundColor: colors[dotTone] }} />
        )}
        {icon && <Icon icon={icon} tone={tone} size={16} />}
        <Text variant="label" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  tone,
  isDisabled = false,
}: IconButtonProps) {
  const background = useControlBackground();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={cn(
        'size-11 items-center justify-center rounded-full active:opacity-60',
        background,
        isDisabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} tone={tone} />
    </Pressable>
  );
}
