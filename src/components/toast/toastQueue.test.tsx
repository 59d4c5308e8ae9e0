import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderThemed } from '../../../dev/testing/renderThemed';
import { showErrorToast, showToast, showUndoToast } from './toastQueue';

beforeEach(() => {
  jest.useFakeTimers();
  renderThemed(<></>);
});

test('Undo reverses the latest action and hides the toast', () => {
  const undoFirst = jest.fn();
  const undoSecond = jest.fn();
  act(() => showUndoToast('Fax hidden', undoFirst));
  act(() => showUndoToast('Fax archived', undoSecond));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(undoFirst).not.toHaveBeenCalled();
  expect(undoSecond).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Fax archived')).toBeNull();
});

test('a toast waits until an error has been shown in full', () => {
  act(() => showErrorToast('Protected number'));
  act(() => showToast('Saved'));
  expect(screen.getByText('Protected number')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(7000));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a queued toast hides by itself', () => {
  act(() => showErrorToast('Protected number'));
  act(() => showErrorToast('The line was busy'));
  act(() => jest.advanceTimersByTime(7000));
  act(() => jest.advanceTimersByTime(7000));
  expect(screen.queryByText('The line was busy')).toBeNull();
});

test('a repeated error is shown once', () => {
  act(() => showErrorToast('Protected number'));
  act(() => showErrorToast('Protected number'));
  act(() => jest.advanceTimersByTime(7000));
  expect(screen.queryByText('Protected number')).toBeNull();
});
