import { TextField as HeroTextField } from 'heroui-native/text-field';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldInput, type FieldInputProps } from './FieldInput';
import { FieldMessage, getFieldBorderClass, type FieldMessageProps } from './FieldMessage';
import { Icon, type IconComponent } from './Icon';
import { Text, TEXT_VARIANTS } from './Text';
import { useControlBackground } from './theme';
import { useFieldFocus } from './useFieldFocus';

export interface TextFieldProps extends FieldInputProps, FieldMessageProps {
  label: string;
  /** Leaves `label` to screen readers, as in a search field. */
  isLabelHidden?: boolean;
  icon?: IconComponent;
  accessory?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  accessory,
  error,
  hint,
  ...inputProps
}: TextFieldProps) {
  const { isFocused, focusHandlers } = useFieldFocus(inputProps);
  const background = useControlBackground();
  return (
    <HeroTextField isInvalid={Boolean(error)}>
      {!isLabelHidden && (
        <Text variant="caption" className="px-3">
          {label}
        </Text>
      )}
      <View
        className={cn(
          'flex-row items-center gap-2 rounded-2xl px-3',
          background,
          getFieldBorderClass(isFocused, error),
        )}
      >
        {icon && <Icon icon={icon} tone="muted" />}
        <FieldInput
          aria-label={label}
          maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          // Sets the size without a line height, which misaligns an input's text on iOS.
          className={cn(
            'flex-1 px-0 py-3 text-(length:--text-base) text-foreground',
            inputProps.multiline ? 'min-h-20' : 'min-h-12',
          )}
          {...inputProps}
          {...focusHandlers}
        />
        {accessory}
      </View>
      <FieldMessage error={error} hint={hint} />
    </HeroTextField>
  );
}
