import { searchLots } from '../../domain/lotSearch';

const lots = [
  { label: 'Lucía Fernández', role: 'Batter' },
  { label: 'Martin Ødegaard', role: null },
  { label: 'श्रीकृष्ण', role: 'Bowler' },
];

test.each([
  ['without accents or capitals', 'fernandez', ['Lucía Fernández']],
  ['with a plain letter for a stroked one', 'odegaard', ['Martin Ødegaard']],
  ['with its words in any order', 'batter lucia', ['Lucía Fernández']],
  ['in Devanagari', 'कृष्ण', ['श्रीकृष्ण']],
  ['of only spaces', '  ', ['Lucía Fernández', 'Martin Ødegaard', 'श्रीकृष्ण']],
])('matches a query %s', (_description, query, expectedLabels) => {
  expect(searchLots(lots, query).map(lot => lot.label)).toEqual(expectedLabels);
});
