import { StyleSheet } from 'react-native';
import { useIsOnline } from '@/api/useIsOnline';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';

interface SuggestionsProps {
  questions: readonly string[];
  onSend: (text: string) => void;
}

export function Suggestions({ questions, onSend }: SuggestionsProps) {
  const isOnline = useIsOnline();
  if (questions.length === 0) return null;
  return (
    <Row role="group" aria-label="Suggested questions" gap="sm" wrap>
      {questions.map((text) => (
        <Button
          key={text}
          label={text}
          isCompact
          disabled={!isOnline}
          style={styles.suggestion}
          onPress={() => onSend(text)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ suggestion: { maxWidth: '100%' } });
