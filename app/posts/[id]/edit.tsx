import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PostForm } from '@/components/board/PostForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { usePost } from '@/lib/hooks/use-board';

export default function EditPostRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePost(id);
  return (
    <QueryGate skeleton={<SkeletonForm />} query={query}>
      {(post) => <PostForm post={post} />}
    </QueryGate>
  );
}
