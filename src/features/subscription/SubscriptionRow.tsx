import dayjs from 'dayjs';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { MenuRow } from '@/components/ui/MenuRow';
import type { Entitlement } from '@/domain/contract/entitlement';
import { PLAN_LABELS } from './offerText';
import { useEntitlement } from './useEntitlement';

function describeEntitlement({ active, plan, expiresAt, source }: Entitlement): string {
  if (plan === null) return 'Not subscribed';
  if (!active) return 'Ended. Your plan and analyses are kept.';
  const origin = source === 'app_store' ? 'in the app store' : 'on the web';
  return `${PLAN_LABELS[plan]}, bought ${origin}. Paid until ${dayjs(expiresAt).format('D\u00a0MMM\u00a0YYYY')}.`;
}

export function SubscriptionRow() {
  const { data, isError } = useEntitlement();
  return (
    <MenuRow
      icon={CalendarCheck}
      title="Coach subscription"
      detail={data ? describeEntitlement(data) : isError ? 'Could not be checked' : 'Checking…'}
      onPress={() => router.navigate('/coach')}
    />
  );
}
