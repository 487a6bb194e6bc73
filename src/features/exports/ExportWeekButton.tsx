import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { LocalDate } from '@/domain/calendar';
import { CalendarSection } from './CalendarSection';
import { FileSection } from './FileSection';

export function ExportWeekButton({ weekStartDate }: { weekStartDate: LocalDate }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="Export week" icon={Share} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Export week" onClose={() => setIsOpen(false)}>
          <CalendarSection subject={{ weekStartDate }} />
          <FileSection subject={{ weekStartDate }} />
        </Sheet>
      )}
    </>
  );
}
