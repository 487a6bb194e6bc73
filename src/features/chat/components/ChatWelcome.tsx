import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Suggestions } from './Suggestions';

const FIRST_QUESTIONS = [
  'Pick a workout for today',
  'How did my last ride go?',
  'Move my next workout',
  'How should I fuel my next ride?',
  'Is my fitness going up?',
  'Show my personal bests',
];

export function ChatWelcome({ onSend }: { onSend: (text: string) => void }) {
  return (
    <>
      <Card isTinted>
        <Text variant="cardTitle" headingLevel={2}>
          Ask about your training
        </Text>
        <Text>
          Sessions, rescheduling, fuelling, fitness or any ride you have done. Your plan changes
          only when you confirm.
        </Text>
        <Text variant="detail">
          Answers are automatic, from coaching rules and your own rides. They are not medical
          advice.
        </Text>
      </Card>
      <Suggestions questions={FIRST_QUESTIONS} onSend={onSend} />
    </>
  );
}
