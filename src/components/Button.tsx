import { Button as HeroButton } from 'heroui-native/button';
import { cn } from 'heroui-native/utils';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { PillBackground } from './PillBackground';
import { Text } from './Text';
import { useControlBackground, useThemeColors, type ColorName, type Tone } from './theme';

const BUTTON_VARIANTS = {
  primary: { tone: 'onAccent', heroVariant: 'primary' },
  secondary: { tone: 'foreground', heroVariant: 'secondary' },
  danger: { tone: 'danger', heroVariant: 'secondary' },
  ghost: { tone: 'link', heroVariant: 'ghost' },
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
  const { tone, heroVariant } = BUTTON_VARIANTS[variant];
  return (
    <HeroButton
      variant={heroVariant}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={cn(
        // heroui's fixed height would clip a label that wraps.
        'h-auto min-h-13 rounded-[26px] px-5 py-2.5',
        heroVariant === 'secondary' && background,
        isLoading && 'disabled:opacity-100',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isLoading && <Icon icon={icon} tone={tone} />}
      <Text tone={tone} className="shrink text-center font-semibold">
        {label}
      </Text>
    </HeroButton>
  );
}

interface PillButtonProps extends Omit<ButtonProps, 'variant' | 'isLoading'> {
  tone?: Tone;
  /** Draws a status dot of this colour before the label. */
  dotTone?: ColorName;
}

/** A compact button. */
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
    <HeroButton
      variant="ghost"
      size="sm"
      feedbackVariant="scale"
      aria-label={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      background={<PillBackground className={background} />}
      className={cn('h-auto min-h-11 max-w-full rounded-none py-2.5 active:opacity-60', className)}
    >
      {dotTone && (
        <View className="size-2 rounded-full" style={{ backgroundColor: colors[dotTone] }} />
      )}
      {icon && <Icon icon={icon} tone={tone} size={16} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </HeroButton>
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
    <HeroButton
      variant="secondary"
      isIconOnly
      aria-label={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      className={cn('size-11', background)}
    >
      <Icon icon={icon} tone={tone} />
    </HeroButton>
  );
}
