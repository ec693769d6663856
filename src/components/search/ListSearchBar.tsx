import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { ListSearch } from '@/hooks/search/useListSearch';

import { SearchControls } from './SearchControls';
import { SearchField } from './SearchField';

interface ListSearchBarProps {
  search: ListSearch;
  hasFilters?: boolean;
}

export function ListSearchBar({ search, hasFilters }: ListSearchBarProps) {
  if (!search.isOpen) return null;
  const fieldProps = { text: search.text, onChangeText: search.setText };
  if (hasFilters) {
    return (
      <SearchControls {...fieldProps} filter={search.filter} onChangeFilter={search.setFilter} />
    );
  }
  return (
    <View style={styles.field}>
      <SearchField {...fieldProps} label="File or folder name" />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xs },
});
