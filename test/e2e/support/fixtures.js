import { test as baseTest, expect } from '@playwright/test';

import { HOST } from '../../../dev/settings.js';
import { createLandlord } from '../../support/emulator.js';
import { App } from './App.js';

// Chromium itself logs every refused or cut request, which several tests cause on purpose.
// It also logs that the page's security policy blocked Firestore's connectivity probe.
const NETWORK_LOG = /^Failed to load resource|cleardot\.gif.*Content Security Policy/;

const leavesLoopback = ({ protocol, hostname }) => protocol.startsWith('http') && hostname !== HOST;

const watchForProblems = async (context, problems) => {
  context.on('weberror', (webError) => problems.push(webError.error().stack));
  context.on('console', (message) => {
    const isProblem =
      ['error', 'warning'].includes(message.type()) && !NETWORK_LOG.test(message.text());
    if (isProblem) problems.push(message.text());
  });
  await context.route(leavesLoopback, (route) => {
    problems.push(`A request left loopback: ${route.request().url()}`);
    return route.abort();
  });
};

export const test = baseTest.extend({
  /** Console errors and requests to other hosts. Any of them fails the test. */
  problems: async ({ context }, provide) => {
    const problems = [];
    await watchForProblems(context, problems);
    await provide(problems);
    expect(problems).toEqual([]);
  },

  // eslint-disable-next-line no-unused-vars -- naming the fixture is what starts it
  app: ({ page, problems }, provide) => provide(new App(page)),

  /** `signInWithBooks(books?, path?)` creates a landlord, signs `app` in and returns the landlord. */
  signInWithBooks: ({ app }, provide) =>
    provide(async (books, path) => {
      const landlord = await createLandlord(books);
      await app.signIn(landlord.email, path);
      return landlord;
    }),

  /** `openOtherDevice(contextOptions?)` returns an App in a new browser profile. */
  openOtherDevice: async ({ browser, problems }, provide) => {
    const contexts = [];
    await provide(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await watchForProblems(context, problems);
      return new App(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
