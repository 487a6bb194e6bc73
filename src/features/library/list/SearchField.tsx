import debounce from 'lodash.debounce';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { IconButton } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH } from '@/domain/workout/workout';

/** A keystroke searches at once; only a burst, such as dictation or key repeat, is coalesced. */
const DEBOUNCE_MS = 35;

/** Keeps the `onSearch` of its first render. */
export function SearchField({ onSearch }: { onSearch: (searchText: string) => void }) {
  const [text, setText] = useState('');
  const [requestSearch] = useState(() => debounce(onSearch, DEBOUNCE_MS, { leading: true }));
  useEffect(() => () => requestSearch.cancel(), [requestSearch]);

  function changeText(nextText: string) {
    setText(nextText);
    requestSearch(nextText);
  }

  return (
    <TextField
      label="Search workouts"
      isLabelHidden
      placeholder="Search workouts"
      role="searchbox"
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_NAME_LENGTH}
      value={text}
      onChangeText={changeText}
      trailing={
        text !== '' && (
          <IconButton
            label="Clear search"
            icon={X}
            variant="plain"
            onPress={() => changeText('')}
          />
        )
      }
    />
  );
}
