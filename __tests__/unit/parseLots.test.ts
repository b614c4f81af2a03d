import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'parse-lots-'));
afterAll(() => fs.rmSync(directory, { recursive: true }));

function runParseLots(filePath) {
  return spawnSync('npm', ['run', '-s', 'parse-lots', '--', filePath], { encoding: 'utf8' });
}

test('prints the lots and errors as JSON, with a default base price of 1', () => {
  const filePath = path.join(directory, 'pool.csv');
  fs.writeFileSync(filePath, 'Name,Role,Price\nArjun,Batter,50k\nSam,,\nTom,Bowler,TBD\n');

  expect(JSON.parse(runParseLots(filePath).stdout)).toEqual({
    lots: [
      { label: 'Arjun', role: 'Batter', basePrice: 50_000 },
      { label: 'Sam', role: null, basePrice: 1 },
    ],
    errors: [{ lineNumber: 4, message: '"TBD" is not an amount' }],
  });
});

test('exits with status 1 and names a path that has no file', () => {
  const filePath = path.join(directory, 'missing.csv');

  expect(runParseLots(filePath)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(filePath),
  });
});
