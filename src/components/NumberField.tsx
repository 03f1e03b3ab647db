import { TextField as HeroTextField } from 'heroui-native/text-field';
import { cn } from 'heroui-native/utils';
import { useImperativeHandle, useRef } from 'react';
import { Pressable, View, type TextInput } from 'react-native';
import { FieldInput, type FieldInputProps } from './FieldInput';
import { FieldMessage, getFieldBorderClass, type FieldMessageProps } from './FieldMessage';
import { IconTile, type IconComponent } from './Icon';
import { Text, TEXT_VARIANTS } from './Text';
import { useControlBackground, useIsLargeText, type Tone } from './theme';
import { useFieldFocus } from './useFieldFocus';

export interface NumberFieldProps extends FieldInputProps, FieldMessageProps {
  label: string;
  /** Muted text under the label, such as the insulin's name. */
  description?: string;
  unit?: string;
  icon?: IconComponent;
  /** Colour of the icon. */
  tone?: Tone;
}

/** A row with a large numeric input. The value is the typed text; the form's schema parses it. */
export function NumberField({
  label,
  description,
  unit,
  icon,
  tone,
  error,
  hint,
  ref,
  ...inputProps
}: NumberFieldProps) {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  const { isFocused, focusHandlers } = useFieldFocus(inputProps);
  const background = useControlBackground();
  const isStacked = useIsLargeText();
  return (
    <HeroTextField isInvalid={Boolean(error)}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        className={cn(
          'min-h-16 rounded-2xl px-3 py-1.5',
          !isStacked && 'flex-row items-center gap-2',
          background,
          getFieldBorderClass(isFocused, error),
        )}
      >
        <View className={cn('flex-row items-center gap-3', !isStacked && 'flex-1')}>
          {icon && <IconTile icon={icon} tone={tone} />}
          <View className="flex-1">
            <Text variant="bodyStrong">{label}</Text>
            {description ? <Text variant="caption">{description}</Text> : null}
          </View>
        </View>
        <View className="flex-row items-center gap-2">
          <FieldInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={unit}
            keyboardType="decimal-pad"
            // The decimal pad of iOS has no return key; this adds a Done button above it.
            returnKeyType="done"
            placeholder="–"
            selectTextOnFocus
            maxLength={7}
            maxFontSizeMultiplier={TEXT_VARIANTS.title.maxScale}
            className={cn(
              'min-h-11 p-0 text-right text-(length:--text-2xl) font-bold text-foreground',
              isStacked ? 'flex-1' : 'w-22',
            )}
            {...inputProps}
            {...focusHandlers}
          />
          <Text variant="caption" className="min-w-12">
            {unit}
          </Text>
        </View>
      </Pressable>
      <FieldMessage error={error} hint={hint} />
    </HeroTextField>
  );
}
