import type { ComponentProps } from 'react';

import { Card, EmptyState } from '@/components';

/** Opens a screen with an icon, a headline and one or two sentences. */
export function HeadlineCard(props: ComponentProps<typeof EmptyState>) {
  return (
    <Card className="py-0">
      <EmptyState {...props} />
    </Card>
  );
}
