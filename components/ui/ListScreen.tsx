import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { RowSlice } from './Card';
import { EnteringRow, useEntrance } from './EnteringRow';
import { type QueryLike, QueryState } from './QueryState';
import { type FrameProps, ScreenFrame, ScreenTitle, useBottomPadding, useRefresh } from './ScreenFrame';
import { SkeletonCards } from './SkeletonShapes';
import type { StateCardProps } from './StateCard';

type ListQuery<Item> = QueryLike<Item[]> & {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
};

type Props<Item> = FrameProps & {
  query: ListQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  /** `rows` joins the items into one card with dividers. `cards` spaces them. */
  layout?: 'rows' | 'cards';
  /** Scrolls with the list, between the title and the items. */
  header?: ReactNode;
  empty: StateCardProps;
  /** While it is set, an empty list says that the search found nothing instead of showing `empty`. */
  search?: string;
  /** Rows are recycled only among items of one type. */
  getItemType?: (item: Item) => string;
  skeleton?: ReactNode;
};

/** A virtualised list with every query state, pull to refresh and infinite scroll. */
export function ListScreen<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { query, renderItem, layout = 'rows', header, empty, search, getItemType, skeleton, ...frame } = props;
  const { t } = useTranslation();
  const items = query.data ?? [];
  const entrance = useEntrance(items.length > 0);
  const refresh = useRefresh(query.refetch);
  const paddingBottom = useBottomPadding(frame);
  const hasTitle = (frame.kind ?? 'detail') === 'detail';

  const noResults: StateCardProps = {
    icon: 'magnify',
    tone: 'neutral',
    title: t('common.noResults'),
    message: t('common.noResultsHint'),
  };

  function loadNextPage(): void {
    if (query.hasNextPage && query.fetchStatus === 'idle') void query.fetchNextPage?.();
  }

  return (
    <ScreenFrame {...frame}>
      <FlashList
        {...refresh}
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={getItemType}
        renderItem={({ item, index }) => (
          <EnteringRow entrance={entrance} index={index}>
            {layout === 'cards' ? (
              <View className="pb-3">{renderItem(item)}</View>
            ) : (
              <RowSlice isFirst={index === 0} isLast={index === items.length - 1}>
                {renderItem(item)}
              </RowSlice>
            )}
          </EnteringRow>
        )}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {hasTitle && <ScreenTitle {...frame} />}
            {header}
          </View>
        }
        ListEmptyComponent={
          <QueryState
            query={query}
            empty={search ? noResults : empty}
            skeleton={skeleton ?? (layout === 'cards' ? <SkeletonCards /> : undefined)}
          >
            {() => null}
          </QueryState>
        }
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              variant="link"
              label={t('common.loadMore')}
              loading={query.isFetchingNextPage}
              onPress={loadNextPage}
            />
          ) : null
        }
      />
    </ScreenFrame>
  );
}
