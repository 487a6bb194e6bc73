import { describe, expect, it } from 'vitest';
import { chatEndpoints } from '@/domain/contract/chat';
import { planEndpoints } from '@/domain/contract/plan';
import { askCoach, createPlannedRider, listExchanges } from '@test/chat/chatRider';
import { setUpTestServer } from '@test/server/testServer';
import { listWeekItems } from '../analysis/nextPlanItem';

const MONDAY = '2027-01-04T12:00:00Z';
const server = setUpTestServer({ time: MONDAY });

const applyProposal = (rider, { id }) =>
  rider.call(chatEndpoints.applyProposal, { params: { exchangeId: id } });
const listItems = async (rider) =>
  listWeekItems(await rider.call(planEndpoints.getPlan, { query: {} })).filter(
    ({ isOptional }) => !isOptional,
  );

describe('plan proposals', () => {
  it('moves a session to an off day only when applied, and only once', async () => {
    const rider = await createPlannedRider(server);
    const items = await listItems(rider);
    const exchange = await askCoach(rider, 'can I do tmrw’s workout on weds?');
    expect(exchange.proposal).toEqual({ label: 'Move to Wednesday', state: 'open' });
    expect(exchange.reply).toContain('also opens that day');
    expect(await listItems(rider)).toEqual(items);

    const results = await Promise.all([
      applyProposal(rider, exchange),
      applyProposal(rider, exchange),
    ]);
    expect(results.map(({ proposal }) => proposal.state)).toEqual(['applied', 'applied']);
    expect((await listItems(rider))[0]).toMatchObject({
      id: items[0].id,
      date: '2027-01-06',
      status: 'moved',
    });
  });

  it('keeps the same session in a follow-up that names another day', async () => {
    const rider = await createPlannedRider(server);
    const [item] = await listItems(rider);
    expect((await askCoach(rider, 'move tuesday to sunday')).reply).toMatch(/^Sunday won’t work/);
    const { reply, proposal } = await askCoach(rider, 'ok, wednesday then');
    expect([reply, proposal.label]).toEqual([
      expect.stringContaining(item.name),
      'Move to Wednesday',
    ]);
  });

  it('changes nothing on a typed yes or no', async () => {
    const rider = await createPlannedRider(server);
    const items = await listItems(rider);
    await askCoach(rider, 'move tuesday to wednesday');
    expect((await askCoach(rider, 'yes please')).reply).toMatch(/^Tap “Move to Wednesday”/);
    expect((await askCoach(rider, 'actually no')).reply).toContain('stays as it is');
    expect(await listItems(rider)).toEqual(items);
  });

  it.each([
    'don’t move tuesday to wednesday',
    'please do not make tomorrow easier',
    'no need to move thursday',
    'I don’t want thursday off',
    'no, dont move my ride, I like it',
    'I’m no longer travelling thu to sat',
    'my race on saturday is cancelled',
    'I did a race on saturday',
    'the sun is out',
    'away in 2 weeks',
    'away for a week in march',
    'away for 3 days next week',
    'away 28 jan to the 3rd',
  ])('proposes nothing for "%s"', async (question) => {
    expect((await askCoach(await createPlannedRider(server), question)).proposal).toBeNull();
  });

  it('answers what follows a negated request', async () => {
    const rider = await createPlannedRider(server);
    expect(
      (await askCoach(rider, 'dont move thursday, move tuesday to wednesday')).reply,
    ).toContain('from tomorrow to Wednesday');
    expect((await askCoach(rider, 'dont make it harder i feel dizzy')).isUrgent).toBe(true);
  });

  it.each([
    ['I can’t ride thursday or friday', 'Take Thu 7 Jan to Fri 8 Jan off'],
    ['take thursday and friday off', 'Take Thu 7 Jan to Fri 8 Jan off'],
    ['should I take thursday or friday off', 'Take Thursday off'],
    ['cant ride tuesday and friday', 'Take tomorrow off'],
    ['away 10 to 20 jan', 'Take Sun 10 Jan to Wed 20 Jan off'],
    ['away jan 15-22', 'Take Fri 15 Jan to Fri 22 Jan off'],
    ['away the 14th to the 18th', 'Take Thu 14 Jan to Mon 18 Jan off'],
    ['away thursday the 14th', 'Take 14 January off'],
    ['away 28th-3rd', 'Take Thu 28 Jan to Wed 3 Feb off'],
    ['away from the 14th to the 18th of feb', 'Take Sun 14 Feb to Thu 18 Feb off'],
    ['away in 3 days for a week', 'Take Thu 7 Jan to Wed 13 Jan off'],
    ['away for 2 weeks from friday', 'Take Fri 8 Jan to Thu 21 Jan off'],
  ])('proposes time off for "%s"', async (question, expectedLabel) => {
    expect((await askCoach(await createPlannedRider(server), question)).proposal?.label).toBe(
      expectedLabel,
    );
  });

  it.each(['sat in meetings all day, move thursday', 'my kid is off sick, move thursday'])(
    'ignores the reason in "%s"',
    async (question) => {
      const rider = await createPlannedRider(server, '0 60 60 60 60 0 0');
      const { reply } = await askCoach(rider, question);
      expect(reply).toBe((await askCoach(rider, 'move thursday')).reply);
    },
  );

  it('moves a session to a day that is offered, and never to one that is ruled out', async () => {
    const rider = await createPlannedRider(server, '0 60 60 60 60 0 0');
    for (const question of [
      'move thursday but not to wednesday',
      'move my ride on thursday, not wednesday',
      'move thursday, i cant do wednesday',
      'move thursday, wednesday doesnt work',
    ])
      expect.soft((await askCoach(rider, question)).proposal?.label, question).not.toMatch(/Wed/);
    for (const question of [
      'cant ride thursday and friday is free',
      'cant ride thursday, friday works',
      'friday is free and i cant ride thursday',
    ])
      expect
        .soft((await askCoach(rider, question)).reply, question)
        .toContain('from Thursday to Friday');
  });

  it('does not offer to move a race', async () => {
    expect(
      await askCoach(await createPlannedRider(server), 'move sunday to saturday'),
    ).toMatchObject({
      proposal: null,
      links: [{ screen: 'availability' }],
    });
  });

  it('clears the days of a trip', async () => {
    const rider = await createPlannedRider(server);
    await applyProposal(rider, await askCoach(rider, 'travelling tue-thu'));
    expect((await listItems(rider)).map(({ date }) => date)).toEqual(['2027-01-09', '2027-01-10']);
  });

  it('swaps to the linked workout, and refuses a swap that the plan has overtaken', async () => {
    const rider = await createPlannedRider(server);
    const [first, second] = [
      await askCoach(rider, 'make tomorrow easier'),
      await askCoach(rider, 'make tomorrow easier'),
    ];
    await applyProposal(rider, first);
    await expect(applyProposal(rider, second)).rejects.toMatchObject({ code: 'refused' });
    expect((await listItems(rider))[0].workoutId).toBe(first.links[0].workout.workoutId);
  });

  it('expires a proposal at the end of its day', async () => {
    const rider = await createPlannedRider(server);
    const exchange = await askCoach(rider, 'I need thursday off');
    server.setTime('2027-01-05T00:01:00Z');
    expect((await listExchanges(rider)).exchanges[0].proposal.state).toBe('expired');
    await expect(applyProposal(rider, exchange)).rejects.toMatchObject({ code: 'refused' });
  });
});
