import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PostScreen } from '@/components/board/PostScreen';
import { QueryGate } from '@/components/ui';
import { usePost } from '@/lib/hooks/use-board';

export default function PostRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePost(id);
  return <QueryGate query={query}>{(post) => <PostScreen post={post} onRefresh={query.refetch} />}</QueryGate>;
}
