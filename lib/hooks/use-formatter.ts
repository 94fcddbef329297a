import { use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Formatter } from '@/lib/utils/format';

import { ProfileContext } from './use-profile';

export function useFormatter(): Formatter {
  const language = useTranslation().i18n.language === 'ko' ? 'ko' : 'en';
  const timezone = use(ProfileContext)?.membership?.complex.timezone ?? 'Asia/Seoul';
  return useMemo(() => new Formatter(language, timezone), [language, timezone]);
}
