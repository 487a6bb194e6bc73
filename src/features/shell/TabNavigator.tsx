import { Tabs } from 'expo-router/js-tabs';
import Bike from 'lucide-react-native/icons/bike';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import { FloatingTabBar } from '@/components/navigation/FloatingTabBar';
import { TabScene } from '@/components/navigation/TabScene';

const TABS = [
  { name: 'index', title: 'Library', Glyph: Bike },
  { name: 'history', title: 'History', Glyph: History },
  { name: 'coach', title: 'Coach', Glyph: CalendarCheck },
  { name: 'devices', title: 'Devices', Glyph: Bluetooth },
  { name: 'settings', title: 'Settings', Glyph: Settings },
];

export function TabNavigator() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      {TABS.map(({ name, title, Glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title, tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} /> }}
        />
      ))}
    </Tabs>
  );
}
