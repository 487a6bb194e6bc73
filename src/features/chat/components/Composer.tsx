import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { useIsOnline } from '@/api/useIsOnline';
import { IconButton } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { questionTextSchema } from '@/domain/contract/chat';
import { TEXT_VARIANTS } from '@/theme/tokens';
import { useIsWide } from '@/theme/useIsWide';
import type { Conversation } from '../useConversation';

const MAX_LINE_COUNT = 4;
const CHARACTERS_PER_LINE = { narrow: 34, wide: 90 };

export function Composer({
  draft,
  setDraft,
  sendQuestion,
}: Pick<Conversation, 'draft' | 'setDraft' | 'sendQuestion'>) {
  const isOnline = useIsOnline();
  const lineLength = CHARACTERS_PER_LINE[useIsWide() ? 'wide' : 'narrow'];
  const estimatedLineCount = draft.split('\n').length + Math.floor(draft.length / lineLength);
  const { data: text, error } = questionTextSchema.safeParse(draft);
  const canSend = isOnline && text !== undefined;

  function submitDraft() {
    if (!canSend) return;
    sendQuestion(text);
    setDraft('');
  }

  // react-native-web ignores submitBehavior, so Enter is handled here; Shift+Enter adds a line.
  function submitOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    submitDraft();
  }

  return (
    <TextField
      label="Message your coach"
      isLabelHidden
      placeholder={isOnline ? 'Ask your coach' : 'You are offline'}
      hint={isOnline ? undefined : 'Chat needs a connection. Reconnect to ask a question.'}
      error={draft.trim() ? error?.issues[0]?.message : undefined}
      value={draft}
      onChangeText={setDraft}
      readOnly={!isOnline}
      multiline
      style={{ lineHeight: TEXT_VARIANTS.strong.lineHeight }}
      // On phones this is a maximum, and the field grows by itself.
      numberOfLines={Math.min(
        MAX_LINE_COUNT,
        Platform.OS === 'web' ? estimatedLineCount : Infinity,
      )}
      enterKeyHint="send"
      submitBehavior="submit"
      onSubmitEditing={submitDraft}
      onKeyPress={Platform.OS === 'web' ? submitOnEnter : undefined}
      trailing={
        <IconButton
          label="Send"
          icon={ArrowUp}
          variant="plain"
          disabled={!canSend}
          onPress={submitDraft}
        />
      }
    />
  );
}
