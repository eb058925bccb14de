import { getStateFromPath } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { LINKING } from '../../src/navigation/linking.js';
import { SIGNED_IN_ROUTES } from '../../src/navigation/routes.js';
import { buildBooks } from '../support/books.js';
import { listNativeTreeProblems } from '../support/phone/nativeTreeProblems.js';
import { createScreenAdapters, renderApp } from '../support/phone/renderApp.js';
import { ROUTE_CASES } from '../support/phone/routeCases.js';

const listRouteNames = ({ routes }) =>
  routes.flatMap(({ name, state }) => [name, ...(state ? listRouteNames(state) : [])]);

const expectScreenToShow = (text) => {
  expect(screen.getAllByText(text)[0]).toBeVisible();
  expect(listNativeTreeProblems()).toEqual([]);
};

test('every route has a row in ROUTE_CASES', () => {
  const testedNames = ROUTE_CASES.flatMap(([path]) =>
    listRouteNames(getStateFromPath(path, LINKING.config)),
  );
  const untestedNames = SIGNED_IN_ROUTES.flatMap((route) => [route, ...(route.tabs ?? [])])
    .map(({ name }) => name)
    .filter((name) => !testedNames.includes(name));
  expect(untestedNames).toEqual([]);
});

test.each(ROUTE_CASES)('leiebok://%s shows "%s"', async (path, text) => {
  await renderApp(path);
  expectScreenToShow(text);
});

test.each([
  ['is signed out', 'Send code', { isSignedIn: false }],
  ['has no profile', 'Continue', { books: buildBooks({ profile: null, houses: [] }) }],
  ['has no house', 'Add your first house', { books: buildBooks({ houses: [] }) }],
])('a user who %s sees "%s"', async (_, text, backendOptions) => {
  await renderApp('', createScreenAdapters(backendOptions));
  expectScreenToShow(text);
});
