import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, SearchBar } from '@/components/ui';

type FeedSearch = {
  search: string;
  searchButton: ReactNode;
  searchBar: ReactNode;
};

/** A header button that opens and closes a search bar. */
export function useFeedSearch(placeholder: string): FeedSearch {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [search, setSearch] = useState('');

  function toggleSearch(): void {
    setOpen(!isOpen);
    setSearch('');
  }

  return {
    search,
    searchButton: (
      <IconButton
        icon={isOpen ? 'close' : 'magnify'}
        label={t(isOpen ? 'community.closeSearch' : 'community.search')}
        onPress={toggleSearch}
      />
    ),
    searchBar: isOpen && <SearchBar autoFocus placeholder={placeholder} onSearch={setSearch} />,
  };
}
