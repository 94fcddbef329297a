import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, ListScreen, Row, SearchBar } from '@/components/ui';
import { useComplexSearch } from '@/lib/hooks/use-complexes';
import { useProfile } from '@/lib/hooks/use-profile';

export default function JoinRoute(): ReactElement {
  const { t } = useTranslation();
  const { access } = useProfile();
  const [search, setSearch] = useState('');
  const emptyKey = search ? 'noMatch' : 'searchPrompt';
  return (
    <ListScreen
      kind={access === 'applicant' ? 'detail' : 'root'}
      title={t('join.title')}
      subtitle={t('join.subtitle')}
      actions={
        <IconButton icon="account-outline" label={t('common.tabs.my')} onPress={() => router.push('/account')} />
      }
      header={<SearchBar placeholder={t('join.searchPlaceholder')} onSearch={setSearch} />}
      footer={
        <Button
          variant="soft"
          icon="ticket-confirmation-outline"
          label={t('join.haveCode')}
          onPress={() => router.push('/invitation')}
        />
      }
      query={useComplexSearch(search)}
      empty={{ icon: 'home-search-outline', title: t(`join.${emptyKey}Title`), message: t(`join.${emptyKey}Message`) }}
      renderItem={({ id, name, address }) => (
        <Row
          icon="office-building-outline"
          title={name}
          subtitle={address}
          onPress={() => router.push({ pathname: '/join/[id]', params: { id, name } })}
        />
      )}
    />
  );
}
