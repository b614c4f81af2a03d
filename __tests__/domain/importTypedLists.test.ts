import { previewLines } from '../support/importPreview';

test.each([
  'Arjun Mehta - Batter - 50k',
  'Arjun Mehta – Batter – 50,000',
  'Arjun Mehta, Batter, 50,000',
  'Arjun Mehta (Batter) ₹50000',
  'Arjun Mehta / Batter / 50k',
  'Arjun Mehta: Batter, base price 50000',
  'Arjun Mehta Batter 50k',
  'Arjun Mehta-Batter-50000',
  'Arjun Mehta (24) - Batter - 50k',
  'Arjun Mehta - Batter - 50k - sold for 2 Lakh',
  'Arjun Mehta +91 00000 00001 - Batter - 50k - arjun@example.com',
])('reads the name, role and base price of %j', line => {
  expect(previewLines(line).entries).toEqual([['Arjun Mehta', 'Batter', 50_000]]);
});

test.each([
  '1. ',
  '1.',
  '1) ',
  '(1) ',
  '1 - ',
  '1 ',
  '1.\u2060 \u2060',
  '1️⃣ ',
  '• ',
  '- ',
  '* ',
  '🏏 ',
])('removes the list marker %j', marker => {
  expect(previewLines(`${marker}Arjun`, `${marker}Sam`).labels).toEqual(['Arjun', 'Sam']);
});

test.each([
  "D'Souza, Neil",
  'Van der Berg, Jan',
  'Ana / Luis',
  'Jean-Luc Moreau',
  'Tom Price',
  'Tom Bowler',
  'Cam',
  'Schalke 04',
  '1860 Munich',
  'Dream Squad',
])('keeps %j as one name in a list of names', name => {
  expect(previewLines(name, 'Sam Okafor', 'Imran Karim').entries[0]).toEqual([name, null, null]);
});

test('keeps inverted names whole when every line has one', () => {
  expect(previewLines('Mehta, Arjun', 'Okafor, Sam').labels).toEqual([
    'Mehta, Arjun',
    'Okafor, Sam',
  ]);
});

test('keeps the number in numbered placeholder names', () => {
  expect(previewLines('Player 1', 'Player 2').labels).toEqual(['Player 1', 'Player 2']);
});

test.each(['Arjun, Sam, Lucía', 'Arjun,Sam,Lucía', '1. Arjun 2. Sam 3. Lucía'])(
  'splits the one-line list %j',
  line => {
    expect(previewLines(line).labels).toEqual(['Arjun', 'Sam', 'Lucía']);
  },
);

test('skips the introduction, ticks and empty slots of a chat message', () => {
  const preview = previewLines(
    '[08/01, 10:32] Priya: *Sunday nets*',
    'Oval, 7 pm',
    '1. Arjun ✅',
    '2. Sam',
    '3.',
  );

  expect(preview).toMatchObject({ labels: ['Arjun', 'Sam'], problems: [] });
});

test('lists an unnumbered line inside a numbered list as a problem', () => {
  const { problems } = previewLines('1. Arjun', '2. Sam', '', 'Please add yourself');

  expect(problems).toMatchObject([{ lineNumber: 4, excerpt: 'Please add yourself' }]);
});

test("gives a heading's role to the entries below it", () => {
  expect(previewLines('Batters:', '1. Arjun', '*Bowlers*', '1. Sam').entries).toEqual([
    ['Arjun', 'Batters', null],
    ['Sam', 'Bowlers', null],
  ]);
});

test('lists text in the position of a price as a problem', () => {
  const { problems } = previewLines('Arjun - Batter - 50k', 'Sam - Bowler - TBD');

  expect(problems).toEqual([{ lineNumber: 2, excerpt: 'Sam', message: '"TBD" is not an amount' }]);
});
