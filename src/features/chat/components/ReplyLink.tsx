import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Gauge from 'lucide-react-native/icons/gauge';
import Settings from 'lucide-react-native/icons/settings';
import { Button } from '@/components/ui/Button';
import type { ChatLink } from '@/domain/contract/chat';
import { WorkoutLink } from '@/features/analysis/WorkoutLink';

const SCREENS = {
  plan: { label: 'Weekly plan', icon: CalendarDays, href: '/coach/plan' },
  availability: { label: 'Edit availability', icon: CalendarClock, href: '/coach/availability' },
  fitness: { label: 'Fitness curves', icon: ChartLine, href: '/coach/fitness' },
  ramp_test: { label: 'Ramp test', icon: Gauge, href: '/ride/check?workoutId=ramp-test' },
  settings: { label: 'Open Settings', icon: Settings, href: '/settings' },
  devices: { label: 'Open Devices', icon: Bluetooth, href: '/devices' },
} as const;

export function ReplyLink({ link }: { link: ChatLink }) {
  if (link.kind === 'workout') return <WorkoutLink workout={link.workout} />;
  const { label, icon, href } =
    link.kind === 'screen'
      ? SCREENS[link.screen]
      : { label: `Open ${link.name}`, icon: Bike, href: `/history/${link.rideId}` as const };
  return (
    <Button role="link" isCompact label={label} icon={icon} onPress={() => router.navigate(href)} />
  );
}
