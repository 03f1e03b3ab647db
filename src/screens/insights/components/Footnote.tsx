import { Text } from '@/components';

/** An explanation under a card. */
export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="caption" className="px-3 pb-1">
      {children}
    </Text>
  );
}
