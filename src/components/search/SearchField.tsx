import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { IconButton } from '@/components/primitives/IconButton';
import { TextField } from '@/components/primitives/TextField';
import { MAX_FILE_NAME_BYTES } from '@/constants/limits';

interface SearchFieldProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, text, onChangeText }: SearchFieldProps) {
  return (
    <TextField
      autoFocus
      isLabelHidden
      label={label}
      placeholder={label}
      icon={Search}
      value={text}
      onChangeText={onChangeText}
      maxLength={MAX_FILE_NAME_BYTES}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        text !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            size="md"
            tone="muted"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
