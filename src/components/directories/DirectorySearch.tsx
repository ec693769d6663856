import { useState } from 'react';

import { ErrorNotice } from '@/components/primitives/ErrorNotice';
import { SectionHeader } from '@/components/primitives/SectionHeader';
import { SearchField } from '@/components/search/SearchField';
import { useDirectoryMatches } from '@/hooks/directories/useDirectoryMatches';

import { SubdirectoryList } from './SubdirectoryList';

interface DirectorySearchProps {
  excludedPaths: string[];
  onOpen: (directoryId: string) => void;
}

export function DirectorySearch(listProps: DirectorySearchProps) {
  const [text, setText] = useState('');
  const query = text.trim();
  const { data: directories, error, refetch } = useDirectoryMatches(query);
  return (
    <>
      <SearchField label="Folder name" text={text} onChangeText={setText} />
      {query !== '' && <SectionHeader title="Folders" />}
      {error && (
        <ErrorNotice title="Could not search the folders" error={error} onRetry={refetch} />
      )}
      {query !== '' && directories && (
        <SubdirectoryList {...listProps} directories={directories} isSearchResult />
      )}
    </>
  );
}
