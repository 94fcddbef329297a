import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentGallery } from '@/components/media';
import {
  Button,
  FilterChips,
  IconButton,
  type IconName,
  ListScreen,
  Row,
  SearchBar,
  Sheet,
  Text,
} from '@/components/ui';
import { type ComplexDocument, ComplexDocumentCategory } from '@/lib/api/generated/madang.schemas';
import { useDocuments } from '@/lib/hooks/use-documents';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';
import type { Tone } from '@/lib/theme';

const categoryStyles: Record<ComplexDocumentCategory, { icon: IconName; tone: Tone }> = {
  bylaws: { icon: 'scale-balance', tone: 'primary' },
  minutes: { icon: 'account-group-outline', tone: 'info' },
  accounts: { icon: 'calculator-variant-outline', tone: 'warning' },
  other: { icon: 'file-document-outline', tone: 'neutral' },
};

export default function DocumentsRoute(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isManager = useProfile().access === 'manager';
  const [category, setCategory] = useState<ComplexDocumentCategory | 'all'>('all');
  const [search, setSearch] = useState('');
  const [openDocument, setOpenDocument] = useState<ComplexDocument>();
  const create = { label: t('documents.create'), onPress: () => router.push('/manager/documents/new') };
  const categories = Object.values(ComplexDocumentCategory).map((value) => ({
    value,
    label: t(`documents.categories.${value}`),
  }));

  function describeDocument(document: ComplexDocument): string {
    return `${t(`documents.categories.${document.category}`)} · ${formatter.formatDay(formatter.getDateOf(document.publishedAt))}`;
  }

  function editDocument(id: string): void {
    setOpenDocument(undefined);
    router.push(`/manager/documents/${id}`);
  }

  return (
    <>
      <ListScreen
        title={t('documents.title')}
        subtitle={t('documents.subtitle')}
        actions={isManager && <IconButton icon="plus" {...create} />}
        header={
          <>
            <SearchBar placeholder={t('documents.searchPlaceholder')} onSearch={setSearch} />
            <FilterChips
              options={[{ value: 'all', label: t('common.all') }, ...categories]}
              value={category}
              onChange={setCategory}
            />
          </>
        }
        query={useDocuments(category, search)}
        renderItem={(document) => (
          <Row
            title={document.title}
            subtitle={describeDocument(document)}
            onPress={() => setOpenDocument(document)}
            {...categoryStyles[document.category]}
          />
        )}
        search={search}
        empty={{
          icon: 'folder-text-outline',
          title: t('documents.emptyTitle'),
          message: t('documents.emptyMessage'),
          action: isManager ? create : undefined,
        }}
      />
      {openDocument && (
        <Sheet title={openDocument.title} onClose={() => setOpenDocument(undefined)}>
          <Text variant="secondary">{describeDocument(openDocument)}</Text>
          <AttachmentGallery urls={[openDocument.fileUrl]} />
          {isManager && (
            <Button variant="neutral" label={t('documents.edit')} onPress={() => editDocument(openDocument.id)} />
          )}
        </Sheet>
      )}
    </>
  );
}
