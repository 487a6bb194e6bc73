import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { editProfile, useProfileStore } from '@/storage/profileStore';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

export function DisplayCard() {
  const { theme, units } = useProfileStore();
  return (
    <Card title="Display">
      <Column gap="xs">
        <Text variant="label">Theme</Text>
        <ChoiceGroup
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={(value) => editProfile({ theme: value })}
        />
      </Column>
      <Column gap="xs">
        <Text variant="label">Units</Text>
        <ChoiceGroup
          label="Units"
          options={UNIT_OPTIONS}
          value={units}
          onChange={(value) => editProfile({ units: value })}
        />
      </Column>
    </Card>
  );
}
