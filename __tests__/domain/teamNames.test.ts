import { range } from 'es-toolkit';
import { createTeamNamesSchema } from '../../domain/teamNames';

test.each([
  ['plain lines', 'Hawks\nMetro Kings'],
  ['blank lines, spaces and Windows line ends', '\r\n  Hawks \r\n\r\nMetro   Kings\r\n'],
  ['a numbered chat list with a heading', 'Teams:\n1.\u2060 \u2060Hawks\n2) Metro Kings\n3.'],
  ['bullets', '• Hawks\n- Metro Kings'],
  ['a spreadsheet with row numbers', '1\tHawks\n2\tMetro Kings'],
])('reads %s', (_description, text) => {
  expect(createTeamNamesSchema([]).parse(text)).toEqual(['Hawks', 'Metro Kings']);
});

test('splits a single line of names at its commas', () => {
  expect(createTeamNamesSchema([]).parse('Smash, Bandeja,Vibora,')).toEqual([
    'Smash',
    'Bandeja',
    'Vibora',
  ]);
});

test.each(['Smith, Jones & Co', 'Lock, Stock, Barrel\nHawks'])('keeps the commas of %j', text => {
  expect(createTeamNamesSchema([]).parse(text)).toEqual(text.split('\n'));
});

test('keeps a number that is part of a name', () => {
  expect(createTeamNamesSchema([]).parse('11 Stars\n49ers')).toEqual(['11 Stars', '49ers']);
});

test.each([
  ['no name', ' \n', 'Enter at least one name'],
  ['a name listed twice', 'Kings\nkings', '"kings" is used twice'],
  ['the name of an existing team', 'HAWKS', '"HAWKS" is used twice'],
  [
    'a remark in a numbered list',
    '1. Kings\n2. Lions\nPay by Friday',
    '"Pay by Friday" is not part of the list',
  ],
  ['an 81-character name', `Kings\n${'x'.repeat(81)}`, 'Name 2 is over the limit of 80 characters'],
  [
    'a 501st team',
    range(500)
      .map(index => `Team ${index}`)
      .join('\n'),
    'up to 500 teams',
  ],
])('refuses %s', (_description, text, expectedMessage) => {
  const { error } = createTeamNamesSchema(['Hawks']).safeParse(text);

  expect(error.issues[0].message).toContain(expectedMessage);
});
