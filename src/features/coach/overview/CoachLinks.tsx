import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mountain from 'lucide-react-native/icons/mountain';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';

const LINKS = [
  {
    href: '/coach/availability',
    icon: CalendarClock,
    title: 'Availability',
    detail: 'Riding days, races and time off',
  },
  {
    href: '/coach/fitness',
    icon: ChartLine,
    title: 'Fitness curves',
    detail: 'Fitness, fatigue and form over time',
  },
  {
    href: '/coach/add-ride',
    icon: Mountain,
    title: 'Add an outdoor ride',
    detail: 'From a FIT file, or by time and effort',
  },
  {
    href: '/coach/chat',
    icon: MessageCircle,
    title: 'Ask your coach',
    detail: 'Sessions, rescheduling and fuelling',
  },
] as const;

export function CoachLinks() {
  return (
    <Card>
      {LINKS.map(({ href, ...rowProps }) => (
        <MenuRow key={href} {...rowProps} onPress={() => router.navigate(href)} />
      ))}
    </Card>
  );
}
