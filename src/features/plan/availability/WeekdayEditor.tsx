import Bike from 'lucide-react-native/icons/bike';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Flag from 'lucide-react-native/icons/flag';
import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet } from 'react-native';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { WEEKDAY_NAMES } from '@/domain/calendar';
import { MAX_DAY_MINUTES } from '@/domain/plan/availability';
import { SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { describeWeekday } from './availabilityText';
import { AvailableTimeField } from './AvailableTimeField';
import type { DraftFieldProps, WeekdayDraft } from './drafts';
import { EventFields } from './EventFields';

const MODE_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'available', label: 'Available' },
  { value: 'event', label: 'Fixed event' },
] as const;
const MODE_ICONS = { off: Moon, available: Bike, event: Flag };

interface WeekdayEditorProps extends DraftFieldProps<WeekdayDraft> {
  isExpanded: boolean;
  onToggle: () => void;
}

export function WeekdayEditor({ isExpanded, onToggle, ...fieldProps }: WeekdayEditorProps) {
  const { draft, onChange } = fieldProps;
  const { colors } = useTheme();
  const weekdayName = WEEKDAY_NAMES[draft.weekday]!;
  return (
    <Column style={[styles.weekday, { borderColor: colors.border }]}>
      <MenuRow
        title={weekdayName}
        detail={describeWeekday(draft)}
        icon={MODE_ICONS[draft.mode]}
        aria-expanded={isExpanded}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="secondary" />}
        onPress={onToggle}
      />
      {isExpanded && (
        <Column gap="md" style={styles.fields}>
          <ChoiceGroup
            label={weekdayName}
            options={MODE_OPTIONS}
            value={draft.mode}
            onChange={(mode) => onChange({ mode })}
          />
          {draft.mode === 'available' && <AvailableTimeField {...fieldProps} />}
          {draft.mode === 'event' && <EventFields {...fieldProps} maxMinutes={MAX_DAY_MINUTES} />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  weekday: { paddingVertical: SPACE.xs, borderTopWidth: StyleSheet.hairlineWidth },
  fields: { paddingTop: SPACE.xs, paddingBottom: SPACE.md },
});
