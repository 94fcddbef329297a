import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NoticeForm } from '@/components/notices/NoticeForm';
import { QueryGate } from '@/components/ui';
import { useNotice } from '@/lib/hooks/use-notices';

export default function EditNoticeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QueryGate query={useNotice(id)}>{(notice) => <NoticeForm notice={notice} />}</QueryGate>;
}
