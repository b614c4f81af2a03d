import { format } from 'node:util';

const messages = [];

for (const level of ['error', 'warn']) {
  console[level] = (...values) => messages.push(`console.${level}: ${format(...values)}`);
}

afterEach(() => {
  if (messages.length > 0) throw new Error(messages.splice(0).join('\n'));
});
