import { openReport } from '../support/openReport';
import { pressButton } from '../support/renderApp';
import { buildSoldLot } from '../support/reportFixtures';

test('exporting a completed auction as CSV shares one row for each sold lot', async () => {
  const { services } = await openReport('host', {
    lots: [
      buildSoldLot('team-1', 300, { label: 'Arjun Mehta' }),
      { label: 'Sam Okafor', result: 'unsold' },
      buildSoldLot('team-2', 150, { label: 'Lucía Fernández' }),
    ],
  });

  await pressButton('Export CSV');

  expect(services.share.sharedTextFiles).toEqual([
    {
      fileName: 'Office-Premier-League-results.csv',
      mimeType: 'text/csv',
      content: [
        '\uFEFFteam,label,price',
        'Harbour Hawks,Arjun Mehta,300',
        'Metro Mavericks,Lucía Fernández,150',
      ].join('\n'),
    },
  ]);
});
