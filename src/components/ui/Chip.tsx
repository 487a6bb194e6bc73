import { Button, type ButtonProps } from './Button';

type ChipProps = Omit<ButtonProps, 'variant' | 'isCompact'> & { isSelected: boolean };

/** One choice of a `radiogroup` that scrolls or wraps. */
export function Chip({ isSelected, ...props }: ChipProps) {
  return (
    <Button
      role="radio"
      aria-checked={isSelected}
      variant={isSelected ? 'accent' : 'neutral'}
      isCompact
      {...props}
    />
  );
}
