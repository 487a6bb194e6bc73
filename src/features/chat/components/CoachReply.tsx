import { Text } from '@/components/ui/Text';
import { bindUnits } from '@/domain/analysis/wording';
import type { ChatExchange } from '@/domain/contract/chat';
import { CoachBubble } from './Bubble';
import { ProposalAction } from './ProposalAction';
import { ReplyLink } from './ReplyLink';

export function CoachReply({ exchange, isLatest }: { exchange: ChatExchange; isLatest: boolean }) {
  const { id, reply, isUrgent, links, proposal } = exchange;
  return (
    <CoachBubble isUrgent={isUrgent} testID="chat-reply">
      {reply.split('\n\n').map((paragraph, index) => (
        <Text key={index} selectable variant={isUrgent && index === 0 ? 'strong' : 'body'}>
          {bindUnits(paragraph)}
        </Text>
      ))}
      {links.map((link, index) => (
        <ReplyLink key={index} link={link} />
      ))}
      {proposal && <ProposalAction exchangeId={id} proposal={proposal} isLatest={isLatest} />}
    </CoachBubble>
  );
}
