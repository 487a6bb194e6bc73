import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { MenuRow, type MenuRowProps } from './MenuRow';

interface SwitchRowProps extends Omit<MenuRowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which keeps the target above 44 points. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <MenuRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.track }]}>
          <View
            style={[
              styles.thumb,
              value
                ? { alignSelf: 'flex-end', backgroundColor: colors.onAccent }
                : { backgroundColor: colors.secondary },
            ]}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: SPACE.xs, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
