import { router } from 'expo-router';
import { useState } from 'react';
import { MiniProfile } from '@/components/charts/MiniProfile';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Column } from '@/components/ui/Flex';
import { QueryStatus, RequestErrorNotice } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getWeekdayName } from '@/domain/calendar';
import type { MoveOption, PlanWeekItem, SwapOption } from '@/domain/contract/plan';
import { formatItemName } from '../planText';
import { findPrescribedWorkout } from '../prescribedWorkout';
import { OptionRow } from './OptionRow';
import { useItemEditor, type ItemEditor } from './useItemEditor';
import { useItemOptions } from './useItemOptions';

const MODES = [
  { value: 'move', label: 'Move' },
  { value: 'swap', label: 'Swap' },
] as const;
const SWAP_LABELS = { shorter: 'Shorter', easier: 'Easier', harder: 'Harder' };

function MoveOptions({ moves, editor }: { moves: MoveOption[]; editor: ItemEditor }) {
  if (moves.length === 0) return <Text tone="secondary">No other day is left in this week.</Text>;
  return moves.map(({ date, isAllowed, reason }) => (
    <OptionRow
      key={date}
      testID="move-option"
      title={getWeekdayName(date)}
      reason={reason}
      isAllowed={isAllowed}
      {...editor.getOptionProps({ kind: 'move', value: date })}
    />
  ));
}

function SwapOptions({ swaps, editor }: { swaps: SwapOption[]; editor: ItemEditor }) {
  return swaps.map(({ direction, workout, reason }) => {
    const segments = workout && findPrescribedWorkout(workout)?.segments;
    return (
      <OptionRow
        key={direction}
        testID="swap-option"
        title={SWAP_LABELS[direction]}
        reason={workout ? `${formatItemName(workout)}\n${reason}` : reason}
        isAllowed={workout !== null}
        trailing={segments && <MiniProfile segments={segments} width={72} height={32} />}
        {...editor.getOptionProps({ kind: 'swap', value: direction })}
      />
    );
  });
}

export function EditItemSheet({ item, onClose }: { item: PlanWeekItem; onClose: () => void }) {
  const [mode, setMode] = useState<'move' | 'swap'>('move');
  const editor = useItemEditor(item, onClose);
  const options = useItemOptions(item, !editor.isPending);
  const weekdayName = getWeekdayName(item.date);

  function openAvailability() {
    onClose();
    router.navigate('/coach/availability');
  }

  return (
    <Sheet
      title={`${weekdayName}: ${item.name}`}
      onClose={onClose}
      footer={
        editor.error && (
          <RequestErrorNotice error={editor.error} title="Your plan was not changed" />
        )
      }
    >
      <ChoiceGroup label="Change" options={MODES} value={mode} onChange={setMode} />
      {options.data ? (
        <Column gap="sm">
          {mode === 'move' ? (
            <MoveOptions moves={options.data.moves} editor={editor} />
          ) : (
            <SwapOptions swaps={options.data.swaps} editor={editor} />
          )}
          {mode === 'move' ? (
            <Button
              label="Make time on another day"
              variant="plain"
              isCompact
              onPress={openAvailability}
            />
          ) : (
            <OptionRow
              title="Rest instead"
              reason={`Takes ${weekdayName} off; the other days adapt.`}
              isAllowed
              {...editor.getOptionProps({ kind: 'rest', value: item.date })}
            />
          )}
        </Column>
      ) : (
        <QueryStatus query={options} subject="your options" />
      )}
    </Sheet>
  );
}
