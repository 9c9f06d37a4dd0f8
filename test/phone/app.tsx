import { globSync } from 'node:fs';
import { resolve } from 'node:path';

import { act, cleanup, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { until } from '../contracts/helpers';
import { isIos } from './phone';
import { openDatabases } from './standIns/sqlite';

// Compiling the screens is slow the first time, and must not count against the first test.
for (const route of globSync('app/**/*.tsx')) jest.requireActual(resolve(route));

// The database answers in its own time, as on a phone, so updates outside act() are expected.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
// The list library passes dependencies that only the web needs, and Reanimated warns of that at every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

/** Generous, because a busy machine loads the model slowly. A step that works returns as soon as it is done. */
const PATIENCE = { timeout: 90_000, interval: 60 };

export const eventually = <T,>(check: () => T) => waitFor(check, PATIENCE);
export const see = (text: string | RegExp) => eventually(() => screen.getAllByText(text)[0]);
export const seeNo = (text: string | RegExp) => eventually(() => expect(screen.queryByText(text)).toBeNull());

/** A sheet is drawn last, so where two buttons share a name this presses the sheet's. */
export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(await eventually(() => screen.getAllByRole(role, { name }).at(-1)));
}

export async function type(label: string, text: string) {
  const field = await eventually(
    () =>
      screen
        .getAllByLabelText(label)
        .filter(({ type }) => type === 'TextInput')
        .at(-1) ?? screen.getByTestId(label),
  );
  await fireEvent.changeText(field, text);
}

export const expectRows = (names: string[]) =>
  eventually(() =>
    expect(screen.queryAllByTestId('node-name').map(({ children }) => children.join(''))).toEqual(names),
  );

export const row = (name: string) =>
  eventually(
    () => screen.getAllByTestId('node').find((node) => within(node).queryByText(name)) ?? screen.getByText(name),
  );

export async function launch(initialUrl = '/') {
  await renderRouter('./app', { initialUrl });
  // renderRouter freezes time, which would stop the database's and the indexer's pauses for good.
  jest.useRealTimers();
  await eventually(() => screen.getAllByRole('button'));
}

/** A fresh install, with the question about ads refused. */
export async function start() {
  await launch();
  if (!isIos) await press('Ask not to track');
  await see('Ad');
}

export async function quit() {
  await cleanup();
  await act(() => until(() => ![...openDatabases].some(({ path }) => path.includes('collection'))));
}
