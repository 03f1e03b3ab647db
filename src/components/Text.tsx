import { cn } from 'heroui-native/utils';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TONE_CLASSES, type Tone } from './theme';

/** Large sizes scale less than body text, so that every digit stays visible at 320 points. */
export const TEXT_VARIANTS = {
  hero: { size: 'text-6xl', maxScale: 1.15, style: 'font-bold tracking-tighter' },
  display: { size: 'text-5xl', maxScale: 1.25, style: 'font-bold tracking-tight' },
  largeTitle: { size: 'text-3xl', maxScale: 1.25, style: 'font-bold tracking-tight' },
  title: { size: 'text-2xl', maxScale: 1.4, style: 'font-bold tracking-tight' },
  value: { size: 'text-xl', maxScale: 1.6, style: 'font-bold tracking-tight' },
  heading: { size: 'text-lg', maxScale: 1.7, style: 'font-semibold' },
  body: { size: 'text-base', maxScale: 2, style: '' },
  bodyStrong: { size: 'text-base', maxScale: 2, style: 'font-medium' },
  label: { size: 'text-sm', maxScale: 2, style: 'font-medium' },
  caption: { size: 'text-xs', maxScale: 2, style: 'text-muted' },
  overline: { size: 'text-xs', maxScale: 2, style: 'font-semibold uppercase text-muted' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function Text({ variant = 'body', tone, className, ...props }: TextProps) {
  const { size, maxScale, style } = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      className={cn('text-foreground', size, style, tone && TONE_CLASSES[tone].text, className)}
      {...props}
    />
  );
}
