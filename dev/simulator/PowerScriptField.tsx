import { useState } from 'react';
import { TextField } from '@/components/ui/TextField';
import { MAX_READINGS } from '@/domain/ride/ride';

interface PowerScriptFieldProps {
  initialPowersW: number[] | null;
  onChange: (powersW: number[] | null) => void;
}

const parsePowers = (text: string) =>
  text
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(Number);
const isValidPower = (powerW: number) =>
  Number.isInteger(powerW) && powerW >= 0 && powerW <= MAX_READINGS.powerW;

export function PowerScriptField({ initialPowersW, onChange }: PowerScriptFieldProps) {
  const [text, setText] = useState(initialPowersW?.join(', ') ?? '');

  function changeText(nextText: string) {
    setText(nextText);
    const powersW = parsePowers(nextText);
    if (powersW.every(isValidPower)) onChange(powersW.length > 0 ? powersW : null);
  }

  return (
    <TextField
      label="Exact power"
      unit="W"
      value={text}
      onChangeText={changeText}
      keyboardType="numbers-and-punctuation"
      placeholder="Follows the trainer"
      hint="250 holds that power. 200, 210, 220 repeats, one value a second."
      error={
        parsePowers(text).every(isValidPower)
          ? undefined
          : `Enter whole numbers from 0 to ${MAX_READINGS.powerW}, separated by commas.`
      }
    />
  );
}
