import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useIsOnline } from '@/api/useIsOnline';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { RequestErrorNotice } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { chatEndpoints, type ChatExchange } from '@/domain/contract/chat';
import { useEndpointMutation } from '@/services/useEndpoint';
import { ReplyLink } from './ReplyLink';

const CLOSED_STATES = {
  applied: { icon: CircleCheck, tone: 'success', title: 'Plan updated' },
  expired: { icon: Clock, tone: 'secondary', title: 'Expired. Ask again if you still want this.' },
} as const;

interface ProposalActionProps {
  exchangeId: string;
  proposal: NonNullable<ChatExchange['proposal']>;
  isLatest: boolean;
}

export function ProposalAction({ exchangeId, proposal, isLatest }: ProposalActionProps) {
  const isOnline = useIsOnline();
  const mutation = useEndpointMutation(chatEndpoints.applyProposal);
  const state = mutation.isSuccess ? 'applied' : proposal.state;

  if (state === 'open') {
    return (
      <>
        <RequestErrorNotice error={mutation.error} title="Could not change your plan" />
        <Button
          label={proposal.label}
          variant={isLatest ? 'accent' : 'neutral'}
          disabled={!isOnline}
          isBusy={mutation.isPending}
          onPress={() => mutation.mutate({ params: { exchangeId } })}
        />
      </>
    );
  }
  const { icon, tone, title } = CLOSED_STATES[state];
  return (
    <>
      <Row gap="sm" align="flex-start">
        <Icon icon={icon} tone={tone} />
        <Column fill>
          <Text variant="label" tone={tone}>
            {title}
          </Text>
          <Text variant="detail">{proposal.label}</Text>
        </Column>
      </Row>
      {state === 'applied' && <ReplyLink link={{ kind: 'screen', screen: 'plan' }} />}
    </>
  );
}
