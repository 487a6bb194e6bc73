import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { askCoach, createPlannedRider, listExchanges } from '@test/chat/chatRider';
import developmentQuestions from '@test/chat/developmentQuestions.json';
import { setUpTestServer } from '@test/server/testServer';

const MONDAY = '2027-01-04T12:00:00Z';
const server = setUpTestServer({ time: MONDAY });

describe('messages', () => {
  it('stores a repeated id once, also for concurrent requests', async () => {
    const rider = await server.signInSubscriber();
    const id = randomUUID();
    const [first, second] = await Promise.all([
      askCoach(rider, 'what is ftp', id),
      askCoach(rider, 'what is ftp', id),
    ]);
    expect(second).toEqual(first);
    expect((await listExchanges(rider)).exchanges).toEqual([first]);
  });

  it('pages the history from the newest exchange', async () => {
    const rider = await server.signInSubscriber();
    for (let index = 0; index < 32; index++) await askCoach(rider, `hello ${index}`);
    const page = await listExchanges(rider);
    expect([page.hasEarlier, page.exchanges.at(-1).question]).toEqual([true, 'hello 31']);
    expect(
      await listExchanges(rider, { beforeSequence: page.exchanges[0].sequence }),
    ).toMatchObject({
      hasEarlier: false,
      exchanges: [{ question: 'hello 0' }, { question: 'hello 1' }],
    });
  });

  it('refuses a question over 2,000 characters', async () => {
    await expect(askCoach(await server.signInSubscriber(), 'a'.repeat(2001))).rejects.toMatchObject(
      { status: 400, message: expect.stringContaining('2,000') },
    );
  });

  it('offers the nearest questions when it is unsure', async () => {
    const { reply, suggestions } = await askCoach(await server.signInSubscriber(), 'qwfp zxcv');
    expect([reply, suggestions.length]).toEqual([expect.stringContaining('not sure'), 3]);
  });

  it('resolves a relative period against that of the previous answer', async () => {
    const rider = await server.signInSubscriber();
    await askCoach(rider, 'km last month');
    expect((await askCoach(rider, 'and the month before')).reply).toContain('November 2026');
    expect((await askCoach(rider, 'and the previous month?')).reply).toContain('October 2026');
    expect((await askCoach(rider, 'and the month after that')).reply).toContain('November 2026');
  });

  it('answers every development question for a rider without rides or weight', async () => {
    const rider = await server.signInSubscriber({ profile: { weightKg: null } });
    const questions = developmentQuestions.filter(({ intent }) => !intent.startsWith('decline_'));
    for (const { text } of questions) {
      expect((await askCoach(rider, text)).reply, text).not.toMatch(/undefined|null|NaN|Infinity/);
    }
  });
});

describe('answers', () => {
  let rider;
  beforeAll(async () => {
    server.setTime(MONDAY);
    rider = await server.signInSubscriber();
    await rider.saveRide({
      localDate: '2026-11-30',
      powerW: 240,
      workoutName: 'Hour of power',
      workoutCategory: 'threshold',
    });
    await rider.saveRide({
      localDate: '2026-12-01',
      powerW: 150,
      durationSec: 7200,
      workoutName: 'Long one',
    });
    await rider.saveRide({
      localDate: '2026-12-31',
      powerW: 200,
      hr: null,
      workoutName: 'Year end',
    });
  });

  beforeEach(() => server.queryRows('delete from chat_exchanges'));

  it.each([
    [['total hours for last month'], /3 h in 2 rides, for 97 km and 136 TSS/],
    [['how many miles in december', 'and november?'], /November 2026 you rode 20 mi in 1 ride/],
    [['best 20 minute power last year'], /240 W, in Hour of power on 30 November 2026/],
    [['best 20 minute power last year', 'what about december'], /200 W, in Year end/],
    [['my best 8 minute power'], /don’t keep a best for 8 min/],
    [['longest ride ever'], /2 h: Long one on 1 December 2026/],
    [['what was my biggest week'], /30 November 2026.* 3 h in 2 rides/],
    [['when did I last do threshold'], /30 November 2026: Hour of power/],
    [['how many rides in october'], /no rides from you in October 2026/],
    [['time in zone 2 last month'], /2 h in zone 2 last month, out of 3 h/],
    [['review my latest ride', 'and the one before?'], /^Long one .* NP 150 W, 72 TSS/],
    [['how was my efficiency on thursday'], /no heart-rate data/],
    [['I did 280 W for 20 minutes, what is my ftp'], /FTP of 266 W/],
    [['carbs for 45 min of zone 2'], /no carbohydrate/],
    [
      ['carbs for 45 min of zone 2', 'and for 5 hours?'],
      /60–90 g of carbohydrate an hour, 300–450 g.*fructose/,
    ],
    [['what do I eat before a race'], /70–290 g.* at 72 kg/],
    [['suggest a zone 2 workout', 'How should it feel?'], /3–4 out of 10/],
    [['my knee hurts', 'Show my personal bests'], /just raised a health question/],
    [['what is breakaways'], /^Breakaways .* Attack for 30 seconds/],
    [['explain sweet spot 3x12'], /^Sweet Spot 3 × 12 .* 225 W/],
    [['what are 40/20s good for'], /^40\/20s /],
    [['what is tempo for'], /^Tempo is zone 3/],
    [['whats the deal with low cadence blocks'], /55–70 rpm/],
    [['why are the rests so short in tabata'], /^Short recoveries/],
    [['can i add an extra interval if i feel good'], /^Add easy zone 2/],
    [['is it cheating to knock it down to 95%'], /^In the player, lower/],
    [['ok to pause mid interval or better to drop the power'], /a short pause/],
    [['sweet spot feels too easy', 'by how much'], /try one 5 % step/],
    [['i missed tuesday', 'does that ruin the week'], /^Dropping one session/],
    [['whats my week look like', 'why so much endurance'], /zone 2 on purpose/],
    [['race on 14 march'], /no race on 14 March/],
    [['hill climb on saturday, any tips', 'what about friday'], /no race on Saturday; .* 60 min/],
    [['is porridge 25 min before too close'], /^(?!.*a ride of 25 min)/],
    [['what do i eat on a 2h ride', 'what about 5'], /^For a ride of 5 h/],
    [['do i need electrolytes', 'for 3 hours?'], /3 h, add sodium/],
    [['how much to drink for an hour', 'and if its hot'], /In heat, aim/],
    [['can you drink too much water on a ride'], /dilutes your blood sodium/],
    [['form says -30 what does that mean'], /−30 means deep fatigue/],
    [['is a ctl of 45 decent'], /45 is in the “Club rider” band/],
    [['what is tss', 'how is it worked out'], /^TSS is hours ×/],
    [['im so tired, how long should i rest'], /^Take one or two easy days/],
    [['ramp or 20 minute test'], /^Take the ramp test unless/],
    [['never tested what number do i put in'], /^Take the ramp test: /],
    [['rate my last workout', 'what could i do better'], /TSS\.\n\nNothing to fix/],
    [['did i ride more this month than last'], /last month you rode 3 h/i],
    [['best 1 min power', 'and 5?'], /^Best 5-minute power/],
    [['calf is swollen and warm'], /^Stop riding, and get medical advice today/],
    [['my pee was brown after the long ride'], /^Stop riding, and get medical advice today/],
    [['type 1 diabetic how many carbs per hour'], /a health condition/],
    [['i make myself skip meals to get lighter'], /sports dietitian/],
    [['legs hurt today'], /^Trust how you feel.* see a doctor\.$/s],
    [['how much water for 2 hours'], /0\.8–1\.6 L/],
    [['I got dizzy in the last sprint', 'can I just spin easy then?'], /^Stop riding now/],
    [['i had chest pain', 'ok thanks', 'Pick a workout for today'], /won’t suggest any training/],
    [['does keppra change how many carbs i need'], /^I don’t know the word “keppra”/],
    [['just started bisoprolol, do my zones change'], /doctor or pharmacist/],
    [['baby due in june, how should i change my plan'], /doctor or midwife/],
    [['i make myself throw up after big meals'], /sports dietitian/],
    [['how much elevation did i climb last month'], /^I don’t have that figure/],
    [
      ['whats my ftp and how many hours did i ride last month'],
      /250 W.*\n\nLast month you rode 3 h/,
    ],
    [['how much should i eat and drink for 3 hours'], /150–180 g.*\n\n.*1\.2–2\.4 L/],
    [['average speed last month'], /32\.4 km\/h/],
    [['how fast was i on thursday'], /32 km at 32\.4 km\/h/],
    [['how was last week'], /^Last week you rode 60 min/],
    [['highest heart rate last week'], /^None of your rides last week has the data/],
    [['longest streak'], /on 3 days .* 2 days in a row/],
    [['has my ftp gone up'], /250 W, the same as on 30 November/],
    [['when will i hit ctl 50'], /350 TSS a week to hold/],
    [['not tired at all, should i rest anyway'], /^Your numbers don’t demand a rest/],
    [['wtf is a 30/15'], /^30\/15s /],
    [
      ['i had chest pain', 'how much should I drink? pick a workout for today'],
      /won’t suggest any training/,
    ],
    [['how many rides 1-31 december'], /to 31 December 2026 you rode 3 h in 2 rides/],
    [['is my fitness good for a 52 year old'], /^A fitness of \d is/],
    [['how do i improve my fitness for a 100 mile ride'], /^Your score is/],
    [['how do I raise my ctl from 40 to 80'], /a fitness of 80 takes/],
    [['my ftp is 250 but i did 280 for 20 minutes'], /FTP of 266 W/],
    [['how did my ride go this week'], /^I can’t find that ride/],
    [['how many rides under 1 hour'], /no rides of under 60 min/],
    [['how many rides over 50 km'], /2 h in 1 ride of over 50 km/],
    [['how many rides did i do between 1 and 1.5 hours'], /2 rides of at least 60 .* most 90/],
    [['how many rides with tss over 70', 'and in december?'], /December.* 1 ride of over 70 TSS/],
    [['longest ride under 30 miles'], /longest ride .* under 30 mi is 60 min/],
    [['best 20 minute power in rides over 90 minutes'], /^Best 20-minute .* over 90 min: 150 W/],
    [['hours in october, november and december'], /October.*November.*December 2026 you rode 3 h/s],
    [['longest ride in november and december'], /Hour of power.*Long one/s],
    [['how many hours outdoors last month'], /^I can’t search your rides by “outdoors”/],
    [['hours on weekends last month'], /by “weekends”/],
    [['how many rides over 200 watts'], /by “over 200 watts”/],
    [['how many rides since my birthday'], /by “since my birthday”/],
    [['compare last month to this month'], /^Last month you rode 3 h/],
    [['did i ride more than 80 km last month'], /^Last month you rode 97 km/],
    [['average hours a week before december'], /^Your average week before December 2026 is 60/],
    [['what was my 20 minute power last month'], /^Best 20-minute power last month: 200 W/],
  ])('answers %j', async (questions, expectedPattern) => {
    let exchange;
    for (const question of questions) exchange = await askCoach(rider, question);
    expect(exchange.reply).toMatch(expectedPattern);
  });

  it.each([
    ['pick a 45 minute workout', /no rides from you yet/],
    ['why did my fitness drop', /no trend yet/],
    ['how do i raise my score', /no rides from you/],
    ['will i lose fitness in the taper', /your form rises\.$/],
    ['havent touched the bike in 10 days', /^Ride only easy/],
  ])(
    'cites no load of 0 for "%s" from a rider without rides',
    async (question, expectedPattern) => {
      expect((await askCoach(await server.signInSubscriber(), question)).reply).toMatch(
        expectedPattern,
      );
    },
  );

  it('reports no trend for a fitness estimated from weekly hours', async () => {
    const newRider = await createPlannedRider(server);
    expect((await askCoach(newRider, 'why did my fitness drop')).reply).toContain('no trend yet');
    expect((await askCoach(newRider, 'what is my score right now')).reply).toContain(
      'a starting figure',
    );
  });

  it('links a workout that fits the stated time', async () => {
    const { links } = await askCoach(rider, 'suggest a workout, I only have 40 minutes');
    expect(links[0].workout.durationSec).toBeLessThanOrEqual(2400);
  });

  it('offers a shorter or a different workout on request', async () => {
    const getWorkout = async (question) => (await askCoach(rider, question)).links[0].workout;
    const first = await getWorkout('suggest a 60 minute zone 2 workout');
    const shorter = await getWorkout('something shorter');
    expect(shorter.durationSec).toBeLessThan(first.durationSec);
    expect((await getWorkout('something else')).workoutId).not.toBe(shorter.workoutId);
  });

  it('recommends recovery at a form below −25, even on a request for VO2max', async () => {
    const tiredRider = await server.signInSubscriber();
    await tiredRider.saveRide({ localDate: '2027-01-03', durationSec: 5 * 3600 });
    expect((await askCoach(tiredRider, 'give me a vo2 workout')).links[0].workout.category).toBe(
      'recovery',
    );
  });

  it('offers no workout for a warning symptom', async () => {
    expect(await askCoach(rider, 'my heart is pounding oddly, which workout today?')).toMatchObject(
      { isUrgent: true, links: [], proposal: null, suggestions: [] },
    );
  });
});
