/** User actions that the entry screens' tests share. */
import { act, fireEvent, screen } from 'expo-router/testing-library';

const SETTLE_MS = 100;

export function runPendingWork() {
  return act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await runPendingWork();
}

export async function typeInField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await runPendingWork();
}
