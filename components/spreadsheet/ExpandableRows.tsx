import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RowGroup } from '@/components/ui';

const PAGE_SIZE = 10;

type Props<Item> = { items: Item[]; renderRow: (item: Item, index: number) => ReactElement };

/** The first rows of a long list, with a button that shows more. `renderRow` sets the key. */
export function ExpandableRows<Item>({ items, renderRow }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <RowGroup>{items.slice(0, visibleCount).map(renderRow)}</RowGroup>
      {visibleCount < items.length && (
        <Button
          variant="neutral"
          label={t('common.loadMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
