// React Native reports invalid props and other misuse through the console, not with an exception.
import { format } from 'node:util';

const messages = [];

for (const method of ['error', 'warn']) {
  console[method] = (...values) => messages.push(`console.${method}: ${format(...values)}`);
}

afterEach(() => {
  if (messages.length > 0) throw new Error(messages.splice(0).join('\n\n'));
});
