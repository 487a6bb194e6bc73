import { randomUUID } from 'expo-crypto';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import type { AvailabilityResponse } from '@/domain/contract/plan';
import { describeOverride } from './availabilityText';
import { createOverrideDraft, type OverrideDraft } from './drafts';
import { OverrideSheet } from './OverrideSheet';

const KIND_ICONS = { event: Flag, time_off: CalendarOff, duration: Clock };
const ADD_ACTIONS = [
  { kind: 'event', label: 'Race or event' },
  { kind: 'time_off', label: 'Time off' },
  { kind: 'duration', label: 'More or less time on one day' },
] as const;

export function OverridesCard({
  overrides,
  today,
}: Pick<AvailabilityResponse, 'overrides' | 'today'>) {
  const [openDraft, setOpenDraft] = useState<OverrideDraft | null>(null);
  return (
    <Card title="Specific dates">
      <Text variant="detail">These replace your usual week on their dates.</Text>
      {overrides.map((override) => (
        <MenuRow
          key={override.id}
          testID="override-row"
          icon={KIND_ICONS[override.kind]}
          {...describeOverride(override, today)}
          onPress={() => setOpenDraft(createOverrideDraft(override))}
        />
      ))}
      <Row gap="sm" wrap>
        {ADD_ACTIONS.map(({ kind, label }) => (
          <Button
            key={kind}
            label={label}
            aria-label={`Add: ${label}`}
            icon={Plus}
            isCompact
            onPress={() =>
              setOpenDraft(createOverrideDraft({ kind, id: randomUUID(), date: today }))
            }
          />
        ))}
      </Row>
      {openDraft && (
        <OverrideSheet
          initialDraft={openDraft}
          isStored={overrides.some(({ id }) => id === openDraft.id)}
          today={today}
          onClose={() => setOpenDraft(null)}
        />
      )}
    </Card>
  );
}
