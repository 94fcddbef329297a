import type { ReactElement } from 'react';

import { MyScreen } from '@/components/my/MyScreen';

export default function AccountRoute(): ReactElement {
  return <MyScreen kind="detail" />;
}
