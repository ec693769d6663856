import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';

import { RESULT_ACTIONS } from '@/components/files/actions/fileActions';
import { FileListScreen } from '@/components/files/FileListScreen';
import { ListControls } from '@/components/files/list/ListControls';
import { EmptyState } from '@/components/primitives/EmptyState';
import { LargeHeader } from '@/components/primitives/LargeHeader';
import { useSearch } from '@/hooks/search/useSearch';
import type { SearchScope } from '@/types/files';

import { NoResults } from './NoResults';
import { SearchControls } from './SearchControls';

function EmptySearch({ scope: { query, filter } }: { scope: SearchScope }) {
  if (query === '' && filter === 'all') {
    return (
      <EmptyState
        icon={Search}
        title="Find a file"
        message="Type part of its name, its folder or someone who can open it. The text of notes stays encrypted and is not searched."
      />
    );
  }
  if (query === '' && filter === 'needsAttention') {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title="Nothing needs attention"
        message="Files that are invalid, signed by an unknown key or not encrypted show here."
      />
    );
  }
  return <NoResults filter={filter} />;
}

export function SearchScreen() {
  const { text, setText, setFilter, scope, listing } = useSearch();
  return (
    <FileListScreen
      listing={listing}
      scopeName="Search"
      actionSet={RESULT_ACTIONS}
      header={
        <LargeHeader
          title="Search"
          subtitle="Names, folders and recipients"
          actions={!listing.isEmpty && <ListControls scopeType="search" />}
        />
      }
      toolbar={
        <SearchControls
          text={text}
          filter={scope.filter}
          onChangeText={setText}
          onChangeFilter={setFilter}
        />
      }
      emptyState={<EmptySearch scope={scope} />}
    />
  );
}
