import type { ReactElement } from 'react';

import { NoticeForm } from '@/components/notices/NoticeForm';

export default function NewNoticeRoute(): ReactElement {
  return <NoticeForm />;
}
