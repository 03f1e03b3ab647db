import { type ReactNode, useState } from 'react';

import { Button } from '@/components';

import { FigureList } from './FigureRow';

const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 30;

interface PagedListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
}

/** A `FigureList` that renders a long list a page at a time. */
export function PagedList<Item>({ items, renderItem }: PagedListProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  return (
    <>
      <FigureList>{items.slice(0, visibleCount).map(renderItem)}</FigureList>
      {items.length > visibleCount && (
        <Button
          variant="secondary"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
