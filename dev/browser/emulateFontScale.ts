import { Dimensions } from 'react-native';
import { TEXT_VARIANTS } from '@/components/Text';

/** react-native-web reports a `fontScale` of 1 and creates new dimension objects on each resize. */
function overrideReportedFontScale(fontScale: number): void {
  const applyFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}

/** Multiplies each font size token by `fontScale`, up to the `maxScale` of its text variant. */
function scaleFontSizeTokens(fontScale: number): void {
  const root = document.documentElement;
  const baseStyle = getComputedStyle(root);
  const scaledTokens = Object.values(TEXT_VARIANTS).map(({ size, maxScale }) => {
    const token = `--${size}`;
    const value = `calc(${baseStyle.getPropertyValue(token)} * ${Math.min(fontScale, maxScale)})`;
    return { token, value };
  });
  for (const { token, value } of scaledTokens) root.style.setProperty(token, value);
}

/** Renders text as a phone does with the system text size set to `fontScale`. */
export function emulateFontScale(fontScale: number): void {
  overrideReportedFontScale(fontScale);
  scaleFontSizeTokens(fontScale);
}
