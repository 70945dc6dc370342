import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { fillField, pressButton, setUpApp, setWindowSize } from '../../../../test/app/setUpApp';
import { buildMeetingState, buildParticipant } from '../../../../test/support/builders';

const app = setUpApp();

async function openChat() {
  const participants = [
    buildParticipant({ id: 'a', displayName: 'Dr Lin', role: 'host' }),
    buildParticipant({ id: 'b', displayName: 'Dr Sun', state: 'waiting' }),
  ];
  await app.joinMeeting(buildMeetingState({ participants }));
  await pressButton('Chat');
  await screen.findByLabelText('Message');
}

function setKeyboardVisible(isVisible) {
  useKeyboardState.mockImplementation((select) => select({ isVisible }));
}

beforeEach(() => setKeyboardVisible(false));

describe('a sheet', () => {
  beforeEach(openChat);

  it('hides the stage and the toolbar from screen readers', () => {
    expect(screen.queryByLabelText('Dr Lin')).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('More')).not.toBeOnTheScreen();
  });

  it('leaves the prompts above it accessible', () => {
    expect(screen.getByLabelText('Admit Dr Sun')).toBeOnTheScreen();
  });

  it("closes on a screen reader's escape gesture", async () => {
    fireEvent(screen.getByLabelText('Message'), 'accessibilityEscape');

    expect(await screen.findByLabelText('More')).toBeOnTheScreen();
  });
});

describe('the side panel of a phone held sideways', () => {
  beforeEach(() => setWindowSize(844, 390));

  it('leaves the stage accessible', async () => {
    await openChat();

    expect(screen.getByLabelText('Dr Lin')).toBeOnTheScreen();
  });

  it("takes the prompts' height while the keyboard is open", async () => {
    setKeyboardVisible(true);

    await openChat();

    expect(screen.getByLabelText('Admit Dr Sun', { includeHiddenElements: true })).not.toBeVisible();
  });
});

describe('a name search', () => {
  beforeEach(async () => {
    await openChat();
    await pressButton('Send to Everyone');
    await fillField('Search by name', 'Sun');
  });

  it('survives rotation', async () => {
    act(() => setWindowSize(844, 390));

    expect(await screen.findByLabelText('Search by name')).toHaveDisplayValue('Sun');
  });

  it('does not filter the next panel', async () => {
    fireEvent(screen.getByLabelText('Search by name'), 'accessibilityEscape');

    await pressButton(/^People/);

    expect(await screen.findByLabelText('Search by name')).toHaveDisplayValue('');
  });
});
