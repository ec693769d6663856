import { Text } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { FileScope } from '@/types/files';
import { splitAtMatch } from '@/utils/searchText';

/** Colors the part of `text` that a search matched. It inherits the font of the text around it. */
export function HighlightedText({ text, scope }: { text: string; scope: FileScope }) {
  const { colors } = useTheme();
  const parts = scope.type === 'search' ? splitAtMatch(text, scope.query) : null;
  if (!parts) return text;
  const [before, match, after] = parts;
  return (
    <>
      {before}
      <Text style={{ color: colors.primaryText }}>{match}</Text>
      {after}
    </>
  );
}
