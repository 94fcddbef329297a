import type { ReactElement } from 'react';

import { MyScreen } from '@/components/my/MyScreen';

export default function MyRoute(): ReactElement {
  return <MyScreen kind="tab" />;
}
