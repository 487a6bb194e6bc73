import type { LucideIcon } from 'lucide-react-native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Cog from 'lucide-react-native/icons/cog';
import Feather from 'lucide-react-native/icons/feather';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Palette, Tone } from '@/theme/palettes';
import { RADIUS, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { usePlayerLayout } from '../layout/playerLayout';
import type { RideCondition } from '../rideCondition';
import { PlayerText } from './PlayerText';

interface Banner {
  title: string;
  advice: string;
  icon: LucideIcon;
  /** A solid surface interrupts the rider; a tinted one can stay for a whole ride. */
  surface: keyof Palette;
  tone: Tone;
  opensDevices?: boolean;
}

const BANNERS: Record<RideCondition, Banner> = {
  manual: {
    title: 'Paused',
    advice: 'Press play when you’re ready.',
    icon: CirclePause,
    surface: 'text',
    tone: 'onAccent',
  },
  interrupted: {
    title: 'Ride recovered and paused',
    advice: 'Press play to carry on.',
    icon: RotateCcw,
    surface: 'text',
    tone: 'onAccent',
  },
  interrupted_without_trainer: {
    title: 'Ride recovered and paused',
    advice: 'Tap to connect your trainer.',
    icon: BluetoothOff,
    surface: 'text',
    tone: 'onAccent',
    opensDevices: true,
  },
  auto: {
    title: 'Auto-paused',
    advice: 'Start pedalling to carry on.',
    icon: TimerOff,
    surface: 'accent',
    tone: 'onAccent',
  },
  trainer_drop: {
    title: 'Trainer lost. Reconnecting…',
    advice: 'Or press play for targets only.',
    icon: BluetoothSearching,
    surface: 'danger',
    tone: 'onAccent',
    opensDevices: true,
  },
  load_released: {
    title: 'Load released',
    advice: 'Spin faster and the load returns.',
    icon: Feather,
    surface: 'warning',
    tone: 'onAccent',
  },
  storage_failure: {
    title: 'Can’t store the ride. Retrying…',
    advice: 'Keep Crankwise open.',
    icon: CircleAlert,
    surface: 'dangerTint',
    tone: 'danger',
  },
  targets_only: {
    title: 'No trainer: targets only',
    advice: 'Tap to connect a trainer.',
    icon: BluetoothOff,
    surface: 'control',
    tone: 'text',
    opensDevices: true,
  },
  erg_off: {
    title: 'ERG is off',
    advice: 'Use your gears to hold the target.',
    icon: Cog,
    surface: 'accentTint',
    tone: 'accent',
  },
  erg_unavailable: {
    title: 'ERG unavailable: use your gears',
    advice: 'Tap for what to try.',
    icon: TriangleAlert,
    surface: 'warningTint',
    tone: 'warning',
    opensDevices: true,
  },
};

interface ConditionBannerProps {
  condition: RideCondition;
  onOpenDevices: () => void;
}

export function ConditionBanner({ condition, onOpenDevices }: ConditionBannerProps) {
  const { colors } = useTheme();
  const { textScale } = usePlayerLayout();
  const { title, advice, icon, surface, tone, opensDevices } = BANNERS[condition];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title} ${advice}`);
  }, [title, advice]);

  const content = (
    <View
      role="alert"
      testID="condition-banner"
      style={[styles.banner, { backgroundColor: colors[surface] }]}
    >
      <Icon icon={icon} tone={tone} size={22 * textScale} />
      <Column fill>
        <PlayerText variant="label" tone={tone}>
          {title}
        </PlayerText>
        <PlayerText variant="detail" tone={tone}>
          {advice}
        </PlayerText>
      </Column>
    </View>
  );
  return opensDevices ? (
    <Touchable aria-label={`${title} ${advice}`} onPress={onOpenDevices} style={styles.button}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderCurve: 'continuous',
  },
});
