import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input } from './Input';

const DEBOUNCE_MS = 300;

type Props = {
  placeholder: string;
  /** Receives the trimmed text after a pause. Pass a stable function, such as a state setter. */
  onSearch: (search: string) => void;
  autoFocus?: boolean;
};

export function SearchBar({ placeholder, onSearch, autoFocus }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);
  return (
    <View className="min-h-[50px] flex-row items-center gap-2 rounded-control border border-border bg-surface pl-4">
      <Icon name="magnify" color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        returnKeyType="search"
      />
      {text !== '' && <IconButton plain icon="close-circle" label={t('common.clear')} onPress={() => setText('')} />}
    </View>
  );
}
