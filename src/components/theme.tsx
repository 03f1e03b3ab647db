import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useCSSVariable } from 'uniwind';

const COLOR_VARIABLES = {
  background: '--color-background',
  surface: '--color-surface',
  surfaceSecondary: '--color-surface-secondary',
  separator: '--color-separator',
  border: '--color-border',
  foreground: '--color-foreground',
  muted: '--color-muted',
  accent: '--color-accent',
  onAccent: '--color-accent-foreground',
  link: '--color-link',
  danger: '--color-danger',
  insulin: '--color-insulin',
  carbs: '--color-carbs',
  veryLow: '--color-very-low',
  low: '--color-low',
  inRange: '--color-in-range',
  high: '--color-high',
  veryHigh: '--color-very-high',
  veryLowFill: '--color-very-low-fill',
  lowFill: '--color-low-fill',
  inRangeFill: '--color-in-range-fill',
  highFill: '--color-high-fill',
  veryHighFill: '--color-very-high-fill',
} as const;

export type ColorName = keyof typeof COLOR_VARIABLES;
export type ThemeColors = Record<ColorName, string>;

/** The text colour of each tone, and the faint background that goes behind it. */
export const TONE_CLASSES = {
  foreground: { text: 'text-foreground', tint: 'bg-foreground/8' },
  muted: { text: 'text-muted', tint: 'bg-muted/12' },
  onAccent: { text: 'text-accent-foreground', tint: 'bg-accent' },
  link: { text: 'text-link', tint: 'bg-accent/13 dark:bg-link/14' },
  danger: { text: 'text-danger', tint: 'bg-low-fill/12' },
  insulin: { text: 'text-insulin', tint: 'bg-insulin/14' },
  carbs: { text: 'text-carbs', tint: 'bg-carbs/14' },
  veryLow: { text: 'text-very-low', tint: 'bg-very-low-fill/12' },
  low: { text: 'text-low', tint: 'bg-low-fill/12' },
  inRange: { text: 'text-in-range', tint: 'bg-in-range-fill/14' },
  high: { text: 'text-high', tint: 'bg-high-fill/14' },
  veryHigh: { text: 'text-very-high', tint: 'bg-very-high-fill/12' },
} as const satisfies Partial<Record<ColorName, { text: string; tint: string }>>;

export type Tone = keyof typeof TONE_CLASSES;

const COLOR_NAMES = Object.keys(COLOR_VARIABLES);
const VARIABLE_NAMES = Object.values(COLOR_VARIABLES);
const LARGE_TEXT_FONT_SCALE = 1.35;

const ThemeColorsContext = createContext<ThemeColors | null>(null);

/** Resolves the tokens of global.css once per theme change, instead of once per icon. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const values = useCSSVariable(VARIABLE_NAMES);
  const colors = useMemo(
    () => Object.fromEntries(COLOR_NAMES.map((name, index) => [name, values[index]])),
    [values],
  );
  return <ThemeColorsContext value={colors as ThemeColors}>{children}</ThemeColorsContext>;
}

/** Returns the current theme's colours, for SVG and other props that accept no class name. */
export function useThemeColors(): ThemeColors {
  const colors = useContext(ThemeColorsContext);
  if (!colors) throw new Error('useThemeColors requires a ThemeProvider ancestor');
  return colors;
}

/** Returns true when the system font scale is so large that columns have to be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}

/** True inside a card, header or sheet; false directly on the screen background. */
export const SurfaceContext = createContext(false);

/** Returns the background class that distinguishes a control from its container. */
export function useControlBackground(): string {
  return useContext(SurfaceContext) ? 'bg-surface-secondary' : 'bg-surface';
}
