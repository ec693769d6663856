import { Text } from '@/components/primitives/Text';
import type { TextVariant } from '@/constants/typography';
import type { FileScope } from '@/types/files';
import { splitAtMatch } from '@/utils/searchText';

interface HighlightedTextProps {
  text: string;
  scope: FileScope;
  variant: TextVariant;
  numberOfLines: number;
}

/** Colors the part of `text` that a search matched. */
export function HighlightedText({ text, scope, ...textProps }: HighlightedTextProps) {
  const parts = scope.query ? splitAtMatch(text, scope.query) : null;
  if (!parts) return <Text {...textProps}>{text}</Text>;
  const [before, match, after] = parts;
  return (
    <Text {...textProps}>
      {before}
      <Text variant={textProps.variant} tone="primary">
        {match}
      </Text>
      {after}
    </Text>
  );
}
