import { findVariety } from '@rowrose/dev/src/cli/findVariety.ts';
import { readSeasonFile } from '@rowrose/dev/src/replay/readSeasonFile.ts';
import { replaySeason } from '@rowrose/dev/src/replay/replaySeason.ts';
import { createRunVineyard } from '@rowrose/dev/src/replay/runFixtures.ts';
import { createSprayPolicy } from '@rowrose/dev/src/replay/sprayPolicies.ts';
import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createWeather, formatTimestamp } from '../agronomy/scenario.ts';

function readSeasonText(text) {
  const path = join(tmpdir(), `${randomUUID()}.csv`);
  writeFileSync(path, text);
  onTestFinished(() => rmSync(path));
  return readSeasonFile(path);
}

function replayStormSeason(policyName) {
  const vineyard = {
    ...createRunVineyard({ lat: 45, lon: 0 }, findVariety('merlot')),
    timeZone: 'UTC',
  };
  return replaySeason(
    createWeather([{ from: '06-14T18', hours: 12, rainMm: 1.5 }]),
    vineyard,
    createSprayPolicy(policyName),
  );
}

describe('a season file', () => {
  it.each([
    ['commas', 'time,temp_c,rh_pct,rain_mm\n2024-06-01T00:00:00Z,14.5,80,\n'],
    [
      'a spreadsheet export',
      '\uFEFFTime;temp_c;rh_pct;rain_mm\r\n2024-06-01 00:00;14,5;80;\r\n;;;\r\n',
    ],
    ['an exponent', 'time,temp_c,rh_pct,rain_mm\n2024-06-01T02:00+02:00,1.45E+01,80,'],
  ])('with %s gives the same hour, with blank rain unknown', (_, text) => {
    const { startMs, tempC, rainMm } = readSeasonText(text);
    expect([startMs, tempC[0], rainMm[0]]).toEqual([Date.parse('2024-06-01'), 14.5, NaN]);
  });

  it('with an invalid cell is refused with its line and column', () => {
    expect(() =>
      readSeasonText('time,temp_c,rh_pct,rain_mm\n2024-06-01T00:00Z,-9999,80,0'),
    ).toThrow('line 2: temp_c is "-9999"');
  });
});

describe('a season with one storm', () => {
  it('takes one pass on advice, in the first daylight hour of the last window', () => {
    expect(replayStormSeason('advice').sprays).toEqual([formatTimestamp('06-14T05')]);
  });

  it('takes 24 weekly passes in the 162 days from BBCH 13 to 85', () => {
    expect(replayStormSeason('calendar:7').sprays).toHaveLength(24);
  });

  it('leaves the infection unprotected without sprays', () => {
    expect(replayStormSeason('none').infections[0]).toMatchObject({
      model: 'downy',
      primary: true,
      protected: false,
    });
  });
});
