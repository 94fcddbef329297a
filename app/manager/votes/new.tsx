import type { ReactElement } from 'react';

import { VoteForm } from '@/components/votes/VoteForm';

export default function NewVoteRoute(): ReactElement {
  return <VoteForm />;
}
