import type { ReactElement } from 'react';
import { Column, Row, type StackProps } from './Stack';

interface GridRowProps<Item> extends Pick<StackProps, 'style'> {
  items: Item[];
  columnCount: 1 | 2;
  renderItem: (item: Item) => ReactElement;
}

/** One row of cards, equal in width and height. */
export function GridRow<Item extends { id: string }>({
  items,
  columnCount,
  renderItem,
  style,
}: GridRowProps<Item>): ReactElement {
  return (
    <Row gap="medium" align="stretch" style={style}>
      {items.map((item) => (
        <Column key={item.id} isFlexible>
          {renderItem(item)}
        </Column>
      ))}
      {items.length < columnCount && <Column isFlexible />}
    </Row>
  );
}
