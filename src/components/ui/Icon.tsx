import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** A decorative icon; the control or text beside it carries the label. */
export function Icon({ icon: Glyph, tone = 'text', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[tone]} size={size} />
    </View>
  );
}
