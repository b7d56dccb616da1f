import { fireEvent, screen } from '@testing-library/react-native';
import type { StoredData } from '../src/storage/storedData';
import { createInMemoryRepository, type InMemoryRepository } from './createInMemoryRepository';
import {
  activateElement,
  advanceTime,
  navigateThrough,
  renderApp,
  type RenderedApp,
} from './renderApp';

/** Longer than a cross-fade and the delay before a screen accepts input. */
const SETTLE_MS = 600;

/** Presses the button named `name`, and waits for the write or the navigation that follows. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(SETTLE_MS);
}

export async function pressTestId(testID: string): Promise<void> {
  fireEvent.press(screen.getByTestId(testID));
  await advanceTime(SETTLE_MS);
}

/** Opens the gate's question as a screen reader does. Starts on a screen that has the padlock. */
export async function openGateQuestion(): Promise<void> {
  await navigateThrough('padlock-button', 'parental-gate');
  activateElement(screen.getByRole('button', { name: 'Trois points' }));
}

export async function answerGateQuestion({ isCorrect }: { isCorrect: boolean }): Promise<void> {
  const field = screen.getByLabelText(/^Combien font/);
  const [leftFactor, rightFactor] = field.props['aria-label'].match(/\d+/g).map(Number);
  fireEvent.changeText(field, String(isCorrect ? leftFactor * rightFactor : 0));
  await pressButton('Valider');
}

export async function passGate(): Promise<void> {
  await openGateQuestion();
  await answerGateQuestion({ isCorrect: true });
}

/** Renders the whole app on fakes, and passes the gate. Call `jest.useFakeTimers()` first. */
export async function renderParentArea(
  initialData?: Partial<StoredData>,
): Promise<RenderedApp & { repository: InMemoryRepository }> {
  const repository = createInMemoryRepository(initialData);
  const app = await renderApp(repository);
  await passGate();
  return { ...app, repository };
}
