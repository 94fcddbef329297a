import { PostSkeleton } from '@/components/board/PostSkeleton';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PostScreen } from '@/components/board/PostScreen';
import { QueryGate } from '@/components/ui';
import { useComments, usePost } from '@/lib/hooks/use-board';

export default function PostRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePost(id);
  const comments = useComments(id);
  return (
    <QueryGate query={query} skeleton={<PostSkeleton count={1} />}>
      {(post) => <PostScreen post={post} comments={comments} onRefresh={query.refetch} />}
    </QueryGate>
  );
}
