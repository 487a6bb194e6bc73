import { gzipSync } from 'fflate';
import { act, screen, testRouter, within } from 'expo-router/testing-library';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { encodeFitActivity } from '@/domain/formats/fit/fitActivity';
import { convertToSamples } from '@/domain/ride/sampleColumns';
import { summarizeRide } from '@/domain/ride/summarizeRide';
import { createRideRecording } from '@test/server/rideRecording';
import { launchSignedIn } from './support/account';
import { pickDate } from './support/datePicker';
import { findSharedFile, setPickedFile } from './support/files';
import {
  findLabel,
  findTestId,
  findText,
  countModals,
  pressElement,
  requestModalClose,
  sendEvent,
  waitForRemoval,
} from './support/queries';

async function openCoach(historyDayCount = 0) {
  await launchSignedIn({ isSubscriber: true, historyDayCount });
  await findTestId('score-value');
}

it('shows the offers to a rider without a subscription', async () => {
  await launchSignedIn();
  expect(await findText(/\b9[.,]99/)).toBeVisible();
  expect(await findText('Restore purchase')).toBeVisible();
});

it('shows the analysis of the latest ride, and the fitness curves', async () => {
  await openCoach(14);
  expect(await findTestId('score-value')).toHaveTextContent(/^[1-9]\d*$/);
  expect(await findTestId('latest-analysis-card')).toBeVisible();
  await pressElement(findText('Fitness curves'));
  await pressElement(findText('1 year'));
  expect((await findLabel(/in 365 days/)).findAllByType('skPath').length).toBeGreaterThan(0);
});

it('swaps a planned session and exports the week', async () => {
  await openCoach();
  await pressElement(findTestId('week-card'));
  await findTestId('plan-day');
  expect(screen.getAllByTestId('plan-day').length).toBe(7);
  await pressElement(findLabel(/^Move or swap/));
  await pressElement(findText('Swap'));
  await pressElement(findText('Rest instead'));
  await waitForRemoval('Rest instead');

  await pressElement(findLabel('Export week'));
  await pressElement(findText(/^Save or share/));
  expect((await findSharedFile()).name).toMatch(/\.zip$/);
});

describe('dragging a planned workout', () => {
  const portraitSize = Dimensions.get('window');
  const setWindowSize = (size) => act(async () => Dimensions.set({ window: size, screen: size }));
  const getDetector = () => screen.UNSAFE_getAllByType(GestureDetector).at(-1);
  const countPreviews = () =>
    screen.queryAllByTestId('drag-preview', { includeHiddenElements: true }).length;

  /** `fireGestureHandler` cannot leave a gesture active. */
  function changeGestureState(oldState, state) {
    const { handlerTag } = getDetector().props.gesture;
    const position = { absoluteX: 100, absoluteY: 400, translationX: 0, translationY: 0 };
    const event = { handlerTag, oldState, state, ...position };
    return act(async () => DeviceEventEmitter.emit('onGestureHandlerStateChange', event));
  }

  beforeEach(async () => {
    await openCoach();
    testRouter.push('/coach/plan');
    await findTestId('plan-day');
    await changeGestureState(State.BEGAN, State.ACTIVE);
    expect(countPreviews()).toBe(1);
  });

  afterEach(() => setWindowSize(portraitSize));

  it('ends when a rotation rearranges the days', async () => {
    await setWindowSize({ ...portraitSize, width: 1180, height: 820 });
    expect(countPreviews()).toBe(0);
  });

  it('does not suppress a later screen reader press, which has no pressIn event', async () => {
    await changeGestureState(State.ACTIVE, State.CANCELLED);
    await pressElement(within(getDetector()).getByRole('button'));
    expect(await findText('Export')).toBeVisible();
  });
});

it('asks within a sheet before discarding a typed event', async () => {
  await openCoach();
  testRouter.push('/coach/availability');
  await pressElement(findLabel('Add: Race or event'));
  await sendEvent(findLabel(/^Name/), 'changeText', 'Evening crit');
  await requestModalClose();
  await pressElement(findText('Keep editing'));
  expect(await findLabel(/^Name/)).toHaveDisplayValue('Evening crit');
  await requestModalClose();
  await pressElement(findText('Discard changes'));
  expect(countModals()).toBe(0);
});

it('saves an event on the day chosen in the system date picker', async () => {
  await openCoach();
  testRouter.push('/coach/availability');
  await pressElement(findLabel('Add: Race or event'));
  await sendEvent(findLabel(/^Name/), 'changeText', 'Evening crit');
  await pickDate('Date', '2027-03-20');
  await pressElement(findText('Save'));
  await waitForRemoval('Save');
  expect(await findText(/Evening crit/)).toBeVisible();
  expect(await findText(/20 Mar/)).toBeVisible();
});

it('shares a workout as a ZWO file', async () => {
  await openCoach();
  testRouter.push('/workout/sweet-spot-3x12-60');
  await pressElement(findText('Export'));
  await pressElement(findText('ZWO'));
  await pressElement(findText('Save or share ZWO file'));
  expect((await findSharedFile()).textSync()).toContain('<name>Sweet Spot 3 × 12</name>');
});

it('imports a compressed FIT file', async () => {
  const recording = createRideRecording({ localDate: '2027-01-04', durationSec: 600 });
  const samples = convertToSamples(recording.samples);
  const summary = summarizeRide(recording.header, samples, { maxHr: null });
  setPickedFile('monday.fit.gz', gzipSync(encodeFitActivity(summary, samples)));
  await openCoach();
  await pressElement(findText('Add an outdoor ride'));
  await pressElement(findText('Choose files'));
  expect(await findText(/^Added · Mon 4 Jan · 10.min/)).toBeVisible();
});

it('answers a question sent with the return key', async () => {
  await openCoach();
  testRouter.push('/coach/chat');
  const field = await findLabel('Message your coach');
  await sendEvent(field, 'changeText', 'Is my fitness going up?');
  await sendEvent(field, 'submitEditing');
  expect(await findText(/Your fitness is/)).toBeVisible();
  expect(field).toHaveDisplayValue('');
});
