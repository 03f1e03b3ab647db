import { FieldError } from 'heroui-native/field-error';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldMessageProps {
  error?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps) {
  useAnnouncement(error);
  if (error) {
    return (
      <FieldError
        isInvalid
        animation={false}
        textProps={{ role: 'alert' }}
        classNames={{ container: 'px-3', text: 'font-medium' }}
      >
        {error}
      </FieldError>
    );
  }
  return hint ? (
    <Text variant="caption" className="px-3">
      {hint}
    </Text>
  ) : null;
}

export function getFieldBorderClass(isFocused: boolean, error: string | undefined): string {
  if (error) return 'border-2 border-danger';
  return isFocused ? 'border-2 border-accent' : 'border-2 border-transparent';
}
