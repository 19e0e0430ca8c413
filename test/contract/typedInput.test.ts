import {
  parseTypedCoordinates,
  parseTypedNumber,
  redemptionSchema,
  sessionRequestSchema,
} from '@rowrose/contract';
import { describe, expect, it } from 'vitest';

describe('parseTypedNumber', () => {
  it.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    [' 0,75 ', 0.75],
    [',5', 0.5],
    ['2.', 2],
    ['0,125', 0.125],
    ['1.125', 1.125],
    ['1, 5', 1.5],
    ['1 000', 1000],
    ['1\u00a0000,5', 1000.5],
    ["1'200", 1200],
    ['1,000.5', 1000.5],
    ['1.000,5', 1000.5],
    ['1,000,000', 1_000_000],
    ['−3', -3],
    ['１２', 12],
    ['', null],
  ])('reads "%s" as %s', (text, value) => {
    expect(parseTypedNumber(text)).toEqual({ value });
  });

  it.each([
    ['1,000', '1000 or 1'],
    ['1.000', '1000 or 1'],
    ['2,500', '2500 or 2.5'],
  ])('asks whether "%s" is %s', (text, readings) => {
    expect(parseTypedNumber(text).error).toContain(readings);
  });

  it.each(['abc', '1.2.3', '1 5', '1e3', '-', '0x10'])('rejects "%s"', (text) => {
    expect(parseTypedNumber(text).error).toBe('Enter a number, such as 1.5.');
  });
});

describe('parseTypedCoordinates', () => {
  it.each([
    '45.07, 7.68',
    '45.07,7.68',
    ' 45.07   7.68 ',
    '45,07 7,68',
    '45,07; 7,68',
    '45,07, 7,68',
    '(45.07, 7.68)',
    '45.07° N, 7.68° E',
    'n45.07 e7.68',
    `45°04'12"N 7°40'48"E`,
    '45°4′12″N 7°40′48″E',
  ])('reads %s', (text) => {
    expect(parseTypedCoordinates(text).value).toEqual({
      lat: expect.closeTo(45.07, 9),
      lon: expect.closeTo(7.68, 9),
    });
  });

  it.each(['-29.16, -51.53', '−29.16 −51.53', '29.16 S, 51.53 W'])(
    'reads %s as south and west',
    (text) => {
      expect(parseTypedCoordinates(text).value).toEqual({ lat: -29.16, lon: -51.53 });
    },
  );

  it.each(['45.07', '45,07', 'Turin', '7.68 E, 45.07 N', ''])('rejects "%s"', (text) => {
    expect(parseTypedCoordinates(text).error).toContain('latitude and then the longitude');
  });

  it('rejects commas that have two readings', () => {
    expect(parseTypedCoordinates('45,7,68').error).toContain('two ways');
  });
});

it('normalises the case and spacing of an e-mail address and a sign-in code', () => {
  expect(sessionRequestSchema.parse({ email: ' Anna@Example.COM ', code: '123 456' })).toEqual({
    email: 'anna@example.com',
    code: '123456',
  });
});

it('normalises the case, separators and look-alike letters of an invitation code', () => {
  expect(redemptionSchema.parse({ code: ' abcdo-l234i ' }).code).toBe('ABCD012341');
});
