import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/calendar';
import type { LoadResponse } from '@/domain/contract/plan';
import { formatDayLabel } from '@/features/plan/planText';
import { useIsWide } from '@/theme/useIsWide';
import { LoadFigures } from '../LoadFigures';
import { BenchmarkCard } from './BenchmarkCard';
import { CountedRideRow } from './CountedRideRow';
import { LoadChart } from './LoadChart';

export function FitnessView({
  load,
  rangeSelector,
}: {
  load: LoadResponse;
  rangeSelector: ReactNode;
}) {
  const isWide = useIsWide();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const days = [...load.days, ...load.projection];
  const currentIndex = load.days.length - 1;
  const dateIndex = days.findIndex(({ date }) => date === selectedDate);
  const selectedIndex = dateIndex >= 0 ? dateIndex : currentIndex;
  const day = days[selectedIndex]!;
  const dateText = formatDayLabel(day.date, load.today);
  // Undefined for a day of the projection.
  const rides = load.days[selectedIndex]?.rides;
  const selectDay = (index: number) => setSelectedDate(days[index]?.date);
  const getStepProps = (index: number) => ({
    disabled: !days[index],
    onPress: () => selectDay(index),
  });

  const chartCard = (
    <Card style={isWide && styles.wideChart}>
      {rangeSelector}
      <Row>
        <Column fill>
          <Text variant="strong" testID="selected-date">
            {dateText}
          </Text>
          <Text variant="detail">
            {Math.round(day.tss)} TSS {rides ? 'ridden' : 'planned'}
          </Text>
        </Column>
        <IconButton
          label="Previous day"
          icon={ChevronLeft}
          variant="plain"
          {...getStepProps(selectedIndex - 1)}
        />
        <IconButton
          label="Next day"
          icon={ChevronRight}
          variant="plain"
          {...getStepProps(selectedIndex + 1)}
        />
      </Row>
      <LoadFigures day={day} />
      <LoadChart
        days={days}
        currentIndex={currentIndex}
        selectedIndex={selectedIndex}
        height={isWide ? 420 : 230}
        onSelect={selectDay}
      />
    </Card>
  );

  return (
    <Row gap="md" align="flex-start">
      {isWide && chartCard}
      <Column gap="md" fill>
        <BenchmarkCard load={load} />
        {!isWide && chartCard}
        <Card title={`Rides on ${dateText}`}>
          {rides?.map((ride) => (
            <CountedRideRow key={ride.id} ride={ride} />
          ))}
          {!rides?.length && (
            <Text variant="detail">
              {rides
                ? 'No rides on this day. Touch the chart to see another.'
                : 'Still to come. These figures assume that you ride your plan.'}
            </Text>
          )}
          <Button
            label="Add an outdoor ride"
            icon={Plus}
            onPress={() => router.navigate('/coach/add-ride')}
          />
        </Card>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ wideChart: { flex: 1.7 } });
