import type { ReactElement } from 'react';

import { CertificateScreen } from '@/components/fees/CertificateScreen';

export default function OwnCertificateScreen(): ReactElement {
  return <CertificateScreen />;
}
