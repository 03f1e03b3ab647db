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
      <Text variant="label" tone="danger" role="alert" className="px-3">
        {error}
      </Text>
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
