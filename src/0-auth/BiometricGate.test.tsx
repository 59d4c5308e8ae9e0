import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState } from 'react-native';
import { renderScreen } from '../../dev/testing/renderScreen';
import { TextField } from '../components/form/TextField';
import { Sheet } from '../components/sheet/Sheet';
import { BiometricGate } from './BiometricGate';
import { LOCK_TIMEOUT_MS, useAppLock } from './useAppLock';

jest.useFakeTimers();

function NoteForm() {
  const [text, setText] = useState('');
  return (
    <>
      <TextField label="Note" value={text} onChange={setText} />
      <Sheet isOpen title="Imani Okafor" onClose={() => {}} />
    </>
  );
}

function GatedScreen() {
  const { isLocked, unlock } = useAppLock(false);
  return (
    <BiometricGate isLocked={isLocked} onUnlock={unlock}>
      <NoteForm />
    </BiometricGate>
  );
}

async function renderUnlocked() {
  AppState.addEventListener.mockClear();
  const { controls } = await renderScreen(GatedScreen);
  await userEvent.paste(await screen.findByLabelText('Note'), 'Call back');
  controls.setState({ biometricsResult: 'failed' });
  return controls;
}

async function switchAwayAndBack(durationMs) {
  const emitAppState = state =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
  await act(async () => {
    emitAppState('background');
    jest.setSystemTime(Date.now() + durationMs);
    emitAppState('active');
  });
}

test('a lock hides the screen and its open sheet', async () => {
  await renderUnlocked();

  await switchAwayAndBack(LOCK_TIMEOUT_MS);

  expect(screen.queryByLabelText('Note')).toBeNull();
  expect(screen.queryByText('Imani Okafor', { includeHiddenElements: true })).toBeNull();
});

test('typed text and the open sheet return after unlocking', async () => {
  const controls = await renderUnlocked();
  await switchAwayAndBack(LOCK_TIMEOUT_MS);

  controls.setState({ biometricsResult: 'success' });
  await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call back');
  expect(screen.getByText('Imani Okafor')).toBeOnTheScreen();
});

test('setting the clock back in the background locks the app', async () => {
  await renderUnlocked();

  await switchAwayAndBack(-60_000);

  expect(screen.getByText('Faxroom is locked')).toBeOnTheScreen();
});

test('a device without a passcode is warned only once', async () => {
  const controls = await renderUnlocked();
  controls.setState({ biometricsResult: 'noPasscode' });
  await switchAwayAndBack(LOCK_TIMEOUT_MS);
  await userEvent.press(screen.getByRole('button', { name: 'Continue without a lock' }));

  await switchAwayAndBack(LOCK_TIMEOUT_MS);

  expect(screen.getByLabelText('Note')).toBeOnTheScreen();
});
