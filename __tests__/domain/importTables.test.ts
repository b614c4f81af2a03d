import fc from 'fast-check';
import Papa from 'papaparse';
import { getPlayerName } from '../../dev/fixtures/sampleNames';
import { getLotDetails } from '../../domain/import/preview';
import { readListText } from '../../domain/import/readList';
import { findRepeatedNames } from '../../domain/import/repeatedNames';
import { lotDetailsSchema } from '../../domain/schemas/lot';
import { previewLines, previewReading } from '../support/importPreview';

describe('layout', () => {
  test.each([
    [
      'a byte-order mark and padding',
      '\uFEFF Name , Role , Base Price \r\nArjun\u00A0Mehta, Batter ,500\r\n',
    ],
    [
      'a title and empty rows',
      'Player list, 2027,\n,,\nName,Role,Price\n\nArjun Mehta,Batter,500\n,,',
    ],
    ["Excel's separator hint", 'sep=;\nName;Role;Price\nArjun Mehta;Batter;500'],
    ['a Markdown table', '| Name | Role | Price |\n|---|---|---|\n| Arjun Mehta | Batter | 500 |'],
    ['a heading and a total', 'Name,Role,Price\nBatters,,\nArjun Mehta,Batter,500\nTotal,,500'],
    ['two name columns', 'Surname,First name,Pos,basePrice\nMehta,Arjun,Batter,500'],
    ['a name beside a surname', 'Name,Surname,Type,Cost\nArjun,Mehta,Batter,500'],
    [
      'questions as titles',
      'Team name,What is your name?,What do you play as?,Starting bid\nHawks,Arjun Mehta,Batter,500',
    ],
  ])('reads a table with %s', (_description, text) => {
    expect(previewLines(text)).toMatchObject({
      entries: [['Arjun Mehta', 'Batter', 500]],
      problems: [],
    });
  });

  test('finds the columns of a spreadsheet paste without a header', () => {
    const { entries } = previewLines(
      '1\tBatter\tArjun Mehta\t24\t500',
      '2\tBowler\tSam Okafor\t31\t200',
    );

    expect(entries[1]).toEqual(['Sam Okafor', 'Bowler', 200]);
  });

  test('takes the team column as the name in a team auction', () => {
    const reading = readListText('Name,Team\nArjun Mehta,Harbour Hawks');

    expect(previewReading(reading, 'team').labels).toEqual(['Harbour Hawks']);
  });

  test('takes names from the second name column of joined lists', () => {
    const { labels } = previewLines(
      'Player,Role,Price,Hawks',
      'Arjun,Batter,5,',
      ',Batter,5,Sam',
      ',Bowler,5,Tom',
      ',Keeper,5,Mei',
    );

    expect(labels).toEqual(['Arjun', 'Sam', 'Tom', 'Mei']);
  });

  test('keeps a leading number that only one name has', () => {
    expect(previewLines('Team,Price', '1. FC Köln,5', 'Mainz,5').labels[0]).toBe('1. FC Köln');
  });

  test('a stray quote does not affect the rows after it', () => {
    expect(previewLines('Name,Price', '"Big" Tom,5', 'Sam,7').labels).toEqual(['"Big" Tom', 'Sam']);
  });
});

describe('a converted PDF', () => {
  const FIRST_PAGE = [
    'Auction list,,,,',
    ',,,,Reserve',
    'No,Name,Role,Caps,Price',
    ',,,,Lakh',
    '1,Arjun,Batter,12,200',
    ',,1,,',
  ];
  const NARROW_HEADER = ['Auction list,,,,', ',,,Reserve,', 'No,Name,Role,Price,', ',,,Lakh,'];

  test('follows a price column that moves under a repeated header', () => {
    const preview = previewLines(...FIRST_PAGE, ...NARROW_HEADER, '2,Sam,Bowler,30,');

    expect(preview).toMatchObject({ basePrices: [20_000_000, 3_000_000], problems: [] });
  });

  test('reads a row that is wider than its own header by the first header', () => {
    const { basePrices } = previewLines(...FIRST_PAGE, ...NARROW_HEADER, '2,Sam,Bowler,7,30');

    expect(basePrices[1]).toBe(3_000_000);
  });

  test('lists a row whose page has no price column as a problem', () => {
    const { problems } = previewLines(...FIRST_PAGE, 'No,Name,Role,Caps,', '2,Sam,Bowler,7,');

    expect(problems[0].message).toBe(
      'The header above this row has no "Reserve Price Lakh" column',
    );
  });
});

describe('base prices', () => {
  test.each([
    ['the base price beside a sold price', 'Name,Sold Price,Base Price\nArjun,900,500', 500],
    ['the unit in a title', 'name,price_lakh,base_lakh\nArjun,900,20', 2_000_000],
    ['no unit from an example in a title', 'Name,Base price (at least 10 K)\nArjun,20000', 20_000],
    ['the unit in a note', 'All prices in crores\nName,Price\nArjun,1.5', 15_000_000],
    ['an unquoted grouped number', 'Name,Price\nArjun,2,00,000', 200_000],
    ['an unquoted grouped number without a header', 'Arjun,Batter,1,500\nSam,Bowler,200', 1500],
  ])('reads %s', (_description, text, basePrice) => {
    expect(previewLines(text).basePrices[0]).toBe(basePrice);
  });

  test.each([
    ['a sold price', 'Name,Sold Price\nArjun,900\nSam,700'],
    ['a price beside a sale status', 'Name,Price,Status\nArjun,900,Sold\nSam,700,Sold'],
    ['an amount beside a team', 'Name,Amount,Team\nArjun,900,Hawks\nSam,700,Kings'],
    ['a titled age', 'Name,Age\nArjun,25\nSam,30'],
    ['an untitled age', 'Arjun,Batter,24\nSam,Bowler,31'],
    ['a year of birth', 'Arjun,1998\nSam,2003'],
    ['a phone number', 'Arjun\t5550100123\nSam\t5550100456'],
    ['a serial number', 'Arjun,101\nSam,102'],
    ['a number under an unknown title', 'Nimi;Rooli;Pituus\nAki;Maali;180\nEero;Puolustus;175'],
  ])('does not take %s for a base price', (_description, text) => {
    expect(previewLines(text).basePrices).toEqual([null, null]);
  });

  test('asks the host when two columns could hold the base prices', () => {
    const { mapping } = previewLines('Name,Price,Value', 'Arjun,5,9');

    expect(mapping).toMatchObject({
      priceColumn: null,
      priceWarning: expect.stringContaining('"Price"'),
    });
  });

  test('does not scale a full amount under a title in lakh', () => {
    const { problems } = previewLines('Name,Price (Lakh)', 'Arjun,2000000');

    expect(problems[0].message).toContain('looks like a full amount');
  });

  test('applies the default base price to an empty cell but not to 0', () => {
    const { lots } = previewLines('Name,Price', 'Arjun,', 'Sam,0');

    expect(getLotDetails(lots, 25).map(lot => lot.basePrice)).toEqual([25, 0]);
  });
});

describe('problem rows', () => {
  test.each([
    [',Batter,50k', 'The name is missing'],
    ['tom@example.com,Batter,50k', 'This is not a name'],
    [`${'T'.repeat(81)},Batter,50k`, 'The name is over the limit of 80 characters'],
    ['Tom,Batter,Retained', '"Retained" is not an amount'],
    ['Tom,Batter,1.000', 'can be read two ways'],
    ['Tom,Batter,7.5', 'Choose the unit of the prices'],
    ['Tom,Batter,75', '"75" has no unit'],
    ['Tom,Batter,5550100123', 'looks like a phone number'],
    ["D'Souza, Neil,Batter,50k", 'more cells than the header'],
  ])('lists %j with its cause', (line, cause) => {
    const { problems } = previewLines(
      'Name,Role,Price',
      'Arjun,Batter,2 Cr',
      'Sam,Bowler,50 L',
      line,
    );

    expect(problems).toMatchObject([{ lineNumber: 4, message: expect.stringContaining(cause) }]);
  });

  test('counts empty lines and line breaks inside a cell in the line number', () => {
    const { problems } = previewLines(
      '',
      'Name,Notes,Price',
      'Arjun,"two\nlines",5',
      '',
      'Sam,,TBD',
    );

    expect(problems[0].lineNumber).toBe(6);
  });

  test('does not take another column for an empty name column', () => {
    expect(previewLines('Name,Role,Size,Price', ',Batter,M,5', ',Bowler,XL,5').lots).toEqual([]);
  });
});

describe('repeated names', () => {
  test('flags both lots of a name that differs only in case and accents', () => {
    const { lots } = previewLines('Lucía', 'Sam', 'LUCIA');

    expect([...findRepeatedNames(lots, []).values()]).toEqual(['Also on line 1', 'Also on line 3']);
  });

  test('flags a name that the auction already has', () => {
    const { lots } = previewLines('Arjun', 'Sam');

    expect([...findRepeatedNames(lots, [{ label: 'Sam' }])]).toEqual([
      [lots[1], 'Already in this auction'],
    ]);
  });
});

describe('properties', () => {
  test('a table gives the same lots for any delimiter, quoting, line ending and column order', () => {
    const fields = ['label', 'role', 'basePrice', 'age'];
    const records = fc.record({
      label: fc.oneof(
        fc.nat(600).map(getPlayerName),
        fc.constantFrom("D'Souza, Neil", 'Tom "Ace" Cho', 'रोहन वर्मा'),
      ),
      role: fc.constantFrom('Batter', 'Left back', 'Reserve; injured'),
      basePrice: fc.nat(9_999_999),
      age: fc.integer({ min: 16, max: 45 }),
    });
    const formats = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
      columns: fc.shuffledSubarray(fields, { minLength: fields.length }),
    });
    const property = fc.property(fc.array(records, { minLength: 1 }), formats, (rows, format) => {
      const expectedEntries = rows.map(row => [row.label, row.role, row.basePrice]);

      expect(previewLines(Papa.unparse(rows, format)).entries).toEqual(expectedEntries);
    });

    fc.assert(property, { seed: 1, numRuns: 150 });
  });

  test('any text gives a message or only lots that the server accepts', () => {
    const tokens = fc.oneof(
      fc.constantFrom(
        'Name',
        'Price',
        'Arjun',
        'Batter',
        '50k',
        '1.',
        '\n',
        '\n',
        ',',
        '\t',
        '"',
        ' - ',
      ),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    const property = fc.property(fc.array(tokens, { maxLength: 40, size: 'max' }), parts => {
      const reading = readListText(parts.join(''));
      const lots = reading.ok ? getLotDetails(previewReading(reading).lots, 1) : [];

      expect(lotDetailsSchema.array().parse(lots)).toEqual(lots);
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
