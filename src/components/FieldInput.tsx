import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { withUniwind } from 'uniwind';
import { useThemeColors } from './theme';

export interface FieldInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** True inside a `Sheet`, whose keyboard handling needs Gorhom's own input. */
export const SheetContext = createContext(false);

// Gorhom types the ref as gesture-handler's TextInput, which wraps the same native instance.
const SheetTextInput = withUniwind(BottomSheetTextInput) as ComponentType<FieldInputProps>;

/** The unstyled text input of every field, with the theme's colours. */
export function FieldInput(props: FieldInputProps) {
  const colors = useThemeColors();
  const Input: ComponentType<FieldInputProps> = useContext(SheetContext)
    ? SheetTextInput
    : TextInput;
  return <Input placeholderTextColor={colors.muted} cursorColor={colors.accent} {...props} />;
}
