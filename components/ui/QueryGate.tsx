import type { ReactNode } from 'react';

import { hasErrorCode } from '@/lib/api/error';

import { type QueryLike, QueryState } from './QueryState';
import { Screen } from './Screen';

type Props<Data> = {
  query: QueryLike<Data>;
  title?: string;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** QueryState for children that are a whole screen, such as an edit form. */
export function QueryGate<Data>({ query, title, skeleton, children }: Props<Data>): ReactNode {
  if (query.data !== undefined && !hasErrorCode(query.error, 'not_found')) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query} skeleton={skeleton}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
