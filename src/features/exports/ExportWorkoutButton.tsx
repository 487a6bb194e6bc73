import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/dialog';
import { Sheet } from '@/components/ui/Sheet';
import type { LocalDate } from '@/domain/calendar';
import type { Workout } from '@/domain/workout/workout';
import { useIsSubscriber } from '@/features/subscription/useEntitlement';
import { CalendarSection } from './CalendarSection';
import { FileSection } from './FileSection';

async function offerSubscription() {
  const isConfirmed = await requestConfirmation({
    title: 'Export comes with Coach',
    message:
      'With a Coach subscription you can take any workout to Garmin, Zwift and other training apps.',
    confirmLabel: 'See Coach',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) router.dismissTo('/coach');
}

interface ExportWorkoutButtonProps extends Pick<ButtonProps, 'style'> {
  workout: Workout;
  /** The workout's day in the plan, if it was opened from there. */
  plannedDate?: LocalDate;
}

export function ExportWorkoutButton({ workout, plannedDate, style }: ExportWorkoutButtonProps) {
  const isSubscriber = useIsSubscriber();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Export"
        icon={Share}
        style={style}
        onPress={() => (isSubscriber ? setIsOpen(true) : void offerSubscription())}
      />
      {isOpen && (
        <Sheet title="Export workout" onClose={() => setIsOpen(false)}>
          <CalendarSection subject={{ workout }} plannedDate={plannedDate} />
          <FileSection subject={{ workout }} />
        </Sheet>
      )}
    </>
  );
}
