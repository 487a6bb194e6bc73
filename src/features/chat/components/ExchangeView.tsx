import { Text } from '@/components/ui/Text';
import { bindUnits } from '@/domain/analysis/wording';
import type { ChatExchange } from '@/domain/contract/chat';
import { CoachBubble, QuestionBubble } from './Bubble';
import { ProposalAction } from './ProposalAction';
import { ReplyLink } from './ReplyLink';

export function ExchangeView({
  exchange,
  isLatest,
}: {
  exchange: ChatExchange;
  isLatest: boolean;
}) {
  const { id, question, reply, isUrgent, links, proposal } = exchange;
  return (
    <>
      <QuestionBubble text={question} />
      <CoachBubble isUrgent={isUrgent} testID="chat-reply">
        <Text selectable>{bindUnits(reply)}</Text>
        {links.map((link, index) => (
          <ReplyLink key={index} link={link} />
        ))}
        {proposal && <ProposalAction exchangeId={id} proposal={proposal} isLatest={isLatest} />}
      </CoachBubble>
    </>
  );
}
