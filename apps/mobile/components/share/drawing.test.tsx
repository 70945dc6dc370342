import { screen, waitFor } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { pressButton, setUpApp } from '../../../../test/app/setUpApp';
import {
  buildFileItem,
  buildShare,
  buildSharingState,
  listShareCommands,
} from '../../../../test/app/sharing';

const app = setUpApp();
// The page fills the test's view of 390 by 640 pixels.
const item = buildFileItem({ pageSize: { width: 390, height: 640 } });
const CENTER = { x: 195, y: 320, numberOfPointers: 1 };
const CORNER = { x: 390, y: 640, numberOfPointers: 1 };

function sendTouchEvents(...events) {
  const drawGesture = screen
    .UNSAFE_getAllByType(GestureDetector)
    .flatMap(({ props }) => props.gesture.toGestureArray())
    .find(({ config }) => config.minDist === 0);
  fireGestureHandler(drawGesture, events);
}

function dragFinger(start, end, finalState = State.END) {
  sendTouchEvents(
    { ...start, state: State.BEGAN },
    { ...start, state: State.ACTIVE },
    { ...end, state: State.ACTIVE },
    { ...end, state: finalState },
  );
}

function expectOnlyStroke(...points) {
  return waitFor(() =>
    expect(listShareCommands(app)).toMatchObject([{ name: 'stroke.add', payload: { points } }]),
  );
}

beforeEach(async () => {
  await app.joinMeeting(buildSharingState(buildShare('other', item)));
  await screen.findByLabelText('Labs.pdf, page 1 of 3');
  await pressButton('Draw');
  await screen.findByRole('button', { name: 'Undo' });
});

it('sends a stroke in page coordinates', async () => {
  dragFinger(CENTER, CORNER);

  await expectOnlyStroke([0.5, 0.5], [1, 1]);
});

it('discards a stroke whose touch the system cancels', async () => {
  dragFinger(CORNER, CENTER, State.CANCELLED);
  dragFinger(CENTER, CORNER);

  await expectOnlyStroke([0.5, 0.5], [1, 1]);
});

it('discards a stroke that a second finger joins', async () => {
  dragFinger(CORNER, { ...CENTER, numberOfPointers: 2 });
  dragFinger(CENTER, CORNER);

  await expectOnlyStroke([0.5, 0.5], [1, 1]);
});
