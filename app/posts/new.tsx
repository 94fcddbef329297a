import type { ReactElement } from 'react';

import { PostForm } from '@/components/board/PostForm';

export default function NewPostRoute(): ReactElement {
  return <PostForm />;
}
