import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { clampToRange, type Range } from '@/components/charts/geometry/scale';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { TextField } from '@/components/ui/TextField';
import { parseTypedNumber } from '@/domain/text';

const STEP_MINUTES = 15;

interface MinutesFieldProps {
  label: string;
  text: string;
  /** Limits the step buttons. The form's schema validates typed text. */
  range: Range;
  error?: string;
  onChange: (text: string) => void;
}

export function MinutesField({ text, range, onChange, ...props }: MinutesFieldProps) {
  function addMinutes(minutes: number) {
    onChange(String(clampToRange(Math.round(parseTypedNumber(text) || 0) + minutes, range)));
  }

  return (
    <TextField
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      unit="min"
      value={text}
      onChangeText={onChange}
      trailing={
        <Row>
          <IconButton
            label={`${STEP_MINUTES} minutes less`}
            icon={Minus}
            variant="plain"
            onPress={() => addMinutes(-STEP_MINUTES)}
          />
          <IconButton
            label={`${STEP_MINUTES} minutes more`}
            icon={Plus}
            variant="plain"
            onPress={() => addMinutes(STEP_MINUTES)}
          />
        </Row>
      }
      {...props}
    />
  );
}
