import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { TONE_CLASSES, useThemeColors, type ColorName, type Tone } from './theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  tone?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon. The surrounding control or text carries the accessible name. */
export function Icon({ icon: Glyph, tone = 'foreground', size = 20, strokeWidth }: IconProps) {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[tone]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

const TILE_SIZES = {
  small: { className: 'size-9 rounded-full', iconSize: 18 },
  medium: { className: 'size-10 rounded-xl', iconSize: 20 },
  large: { className: 'size-16 rounded-[20px]', iconSize: 30 },
} as const;

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: keyof typeof TILE_SIZES;
}

/** An icon in its colour on a faint tile of that colour. */
export function IconTile({ icon, tone = 'link', size = 'medium' }: IconTileProps) {
  const { className, iconSize } = TILE_SIZES[size];
  return (
    <View className={cn('items-center justify-center', className, TONE_CLASSES[tone].tint)}>
      <Icon icon={icon} tone={tone} size={iconSize} />
    </View>
  );
}
