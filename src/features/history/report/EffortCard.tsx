import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import type { EffortRating } from '@/domain/ride/ride';

const EFFORT_OPTIONS = [
  { value: 'easy', label: 'Easy' },
  { value: 'moderate', label: 'Moderate' },
  { value: 'hard', label: 'Hard' },
  { value: 'maximal', label: 'All out' },
] as const;

interface EffortCardProps {
  effortRating: EffortRating | null;
  /** Receives null when the rider taps the current rating again. */
  onRate: (effortRating: EffortRating | null) => void;
}

export function EffortCard({ effortRating, onRate }: EffortCardProps) {
  return (
    <Card title="How did it feel?">
      <ChoiceGroup
        label="Effort"
        options={EFFORT_OPTIONS}
        value={effortRating}
        onChange={(rating) => onRate(rating === effortRating ? null : rating)}
      />
    </Card>
  );
}
