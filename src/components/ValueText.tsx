import { Text, type TextProps } from './Text';

interface ValueTextProps extends Omit<TextProps, 'children'> {
  value: string;
  unit?: string;
}

/** A bold value followed by a small muted unit, in one text element such as "11 u". */
export function ValueText({ value, unit, variant = 'value', ...props }: ValueTextProps) {
  const isLargeValue = variant === 'hero' || variant === 'display';
  return (
    <Text variant={variant} {...props}>
      {value}
      {unit ? (
        <Text
          variant={isLargeValue ? 'heading' : 'caption'}
          tone="muted"
          className="font-normal tracking-normal"
        >
          {` ${unit}`}
        </Text>
      ) : null}
    </Text>
  );
}
