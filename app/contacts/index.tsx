import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactRow } from '@/components/contacts/ContactRow';
import { IconButton, type IconName, QueryState, Row, RowGroup, Screen, Section, StateCard } from '@/components/ui';
import type { ContactCategory, ContactDirectory } from '@/lib/api/generated/madang.schemas';
import { useContactDirectory } from '@/lib/hooks/use-contacts';
import { useProfile } from '@/lib/hooks/use-profile';
import type { Tone } from '@/lib/theme';

const categoryStyles: Record<ContactCategory, { icon: IconName; tone: Tone }> = {
  office: { icon: 'office-building-outline', tone: 'primary' },
  guard: { icon: 'shield-account-outline', tone: 'info' },
  emergency: { icon: 'alarm-light-outline', tone: 'danger' },
  service: { icon: 'face-agent', tone: 'warning' },
};

/** Korea's national numbers. They are part of the app, so they need no request. */
const nationalContacts = [
  { key: 'fire', phone: '119', icon: 'fire-truck' },
  { key: 'police', phone: '112', icon: 'police-badge-outline' },
  { key: 'electricity', phone: '123', icon: 'flash-alert-outline' },
  { key: 'gas', phone: '1544-4500', icon: 'gas-burner' },
] as const;

function openNewContact(): void {
  router.push('/manager/contacts/new');
}

function ComplexContacts({ directory, isManager }: { directory: ContactDirectory; isManager: boolean }): ReactElement {
  const { t } = useTranslation();
  const { officePhone, officeOpensAt, officeClosesAt, items } = directory;
  if (officePhone === '' && items.length === 0) {
    return (
      <StateCard
        icon="card-account-phone-outline"
        title={t('contacts.emptyTitle')}
        message={t('contacts.emptyMessage')}
        action={isManager ? { label: t('contacts.create'), onPress: openNewContact } : undefined}
      />
    );
  }
  return (
    <RowGroup>
      {officePhone !== '' && (
        <ContactRow
          name={t('contacts.office')}
          phone={officePhone}
          note={`${officeOpensAt}–${officeClosesAt}`}
          onEdit={isManager ? () => router.push('/manager/office') : undefined}
          {...categoryStyles.office}
        />
      )}
      {items.map(({ id, name, phone, note, category }) => (
        <ContactRow
          key={id}
          name={name}
          phone={phone}
          note={note}
          onEdit={isManager ? () => router.push(`/manager/contacts/${id}`) : undefined}
          {...categoryStyles[category]}
        />
      ))}
    </RowGroup>
  );
}

export default function ContactsRoute(): ReactElement {
  const { t } = useTranslation();
  const { access } = useProfile();
  const isManager = access === 'manager';
  const query = useContactDirectory();
  return (
    <Screen
      title={t('contacts.title')}
      subtitle={t('contacts.subtitle')}
      actions={isManager && <IconButton icon="plus" label={t('contacts.create')} onPress={openNewContact} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(directory) => <ComplexContacts directory={directory} isManager={isManager} />}
      </QueryState>
      {access === 'resident' && (
        <RowGroup>
          <Row
            icon="phone-in-talk-outline"
            title={t('contacts.appCall')}
            subtitle={t('contacts.appCallHint')}
            onPress={() => router.push('/calls')}
          />
        </RowGroup>
      )}
      <Section title={t('contacts.emergencySection')}>
        <RowGroup>
          {nationalContacts.map(({ key, phone, icon }) => (
            <ContactRow key={key} name={t(`contacts.national.${key}`)} phone={phone} icon={icon} tone="danger" />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
