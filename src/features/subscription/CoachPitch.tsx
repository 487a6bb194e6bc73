import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Watch from 'lucide-react-native/icons/watch';
import type { PropsWithChildren } from 'react';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';

const BENEFITS = [
  {
    icon: CalendarCheck,
    title: 'A week that adapts',
    detail: 'Built around your days, group rides and races, and rebuilt when life gets in the way.',
  },
  {
    icon: ClipboardCheck,
    title: 'Every ride analysed',
    detail: 'What went well, what to fix and what to do next.',
  },
  {
    icon: TrendingUp,
    title: 'Fitness score and curves',
    detail: 'See your fitness, fatigue and form, and get today’s session in one tap.',
  },
  {
    icon: MessageCircle,
    title: 'Coach chat',
    detail: 'Ask about sessions, rescheduling, fuelling and your own history.',
  },
  {
    icon: Watch,
    title: 'Workout export',
    detail: 'Send workouts to your watch, head unit or training calendar.',
  },
];

/** Describes the subscription around `children`, the rider's next step towards it. */
export function CoachPitch({ children }: PropsWithChildren) {
  return (
    <TwoColumns
      first={
        <>
          <Card isTinted>
            <Text variant="overline" tone="accent">
              Crankwise Coach
            </Text>
            <Text variant="screenTitle" headingLevel={2}>
              Always know what to ride, and why
            </Text>
            <Text tone="secondary">All workouts and trainer control stay free.</Text>
          </Card>
          {children}
        </>
      }
      second={
        <Card title="What you get">
          {BENEFITS.map((benefit) => (
            <MenuRow key={benefit.title} {...benefit} />
          ))}
        </Card>
      }
    />
  );
}
