import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, RowGroup, Section, SegmentedControl, SwitchRow, Text } from '@/components/ui';
import { usePreferences } from '@/lib/stores/preferences';

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const { language, theme, textSize, hapticsEnabled } = usePreferences();
  return (
    <Section title={t('my.display')}>
      <Card>
        <Text strong>{t('common.textSize')}</Text>
        <SegmentedControl
          value={textSize}
          onChange={(next) => usePreferences.setState({ textSize: next })}
          options={(['system', 'large', 'larger', 'largest'] as const).map((value) => ({
            value,
            label: t(`common.textSizes.${value}`),
          }))}
        />
        <Text strong>{t('my.language')}</Text>
        <SegmentedControl
          value={language}
          onChange={(next) => usePreferences.setState({ language: next })}
          options={[
            { value: 'system', label: t('my.themes.system') },
            { value: 'ko', label: '한국어' },
            { value: 'en', label: 'English' },
          ]}
        />
        <Text strong>{t('my.theme')}</Text>
        <SegmentedControl
          value={theme}
          onChange={(next) => usePreferences.setState({ theme: next })}
          options={(['system', 'light', 'dark'] as const).map((value) => ({ value, label: t(`my.themes.${value}`) }))}
        />
      </Card>
      <RowGroup>
        <SwitchRow
          icon="vibrate"
          title={t('my.haptics')}
          subtitle={t('my.hapticsHint')}
          value={hapticsEnabled}
          onChange={(next) => usePreferences.setState({ hapticsEnabled: next })}
        />
      </RowGroup>
    </Section>
  );
}
