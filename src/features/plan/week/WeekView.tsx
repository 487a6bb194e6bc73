import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/calendar';
import type { PlanWeek, PlanWeekItem } from '@/domain/contract/plan';
import { useIsWide } from '@/theme/useIsWide';
import type { ItemDrag } from '../drag/useItemDrag';
import { ChangeLogCard } from './ChangeLogCard';
import { DayCard } from './DayCard';
import { EditItemSheet } from './EditItemSheet';
import { PlanNotices, ReducedWeekNotice } from './PlanNotices';
import { WeekSummaryCard } from './WeekSummaryCard';

interface WeekViewProps {
  week: PlanWeek;
  today: LocalDate;
  drag: ItemDrag;
  onSelectWeek: (weekStartDate: LocalDate) => void;
}

export function WeekView({ week, today, drag, onSelectWeek }: WeekViewProps) {
  const DayList = useIsWide() ? Row : Column;
  const [editedItem, setEditedItem] = useState<PlanWeekItem | null>(null);
  const hasEditableItem = week.days.some(({ items }) => items.some(({ canEdit }) => canEdit));
  return (
    <>
      <WeekSummaryCard week={week} onSelectWeek={onSelectWeek} />
      <ReducedWeekNotice reducedWeek={week.reducedWeek} />
      <PlanNotices notices={week.notices.filter(({ severity }) => severity === 'warning')} />
      <DayList gap="sm" align="stretch">
        {week.days.map((day) => (
          <DayCard key={day.date} day={day} today={today} drag={drag} onEditItem={setEditedItem} />
        ))}
      </DayList>
      {hasEditableItem && (
        <Text variant="detail" align="center">
          Press and hold a session, then drag it to another day
        </Text>
      )}
      <PlanNotices notices={week.notices.filter(({ severity }) => severity === 'info')} />
      <ChangeLogCard changes={week.changes} />
      {week.period !== 'next' && (
        <Button
          label="Add an outdoor ride"
          variant="plain"
          icon={Plus}
          onPress={() => router.navigate('/coach/add-ride')}
        />
      )}
      {editedItem && <EditItemSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </>
  );
}
