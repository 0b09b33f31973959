import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatMoney } from '#rules/money';
import { guardText, unguard } from '../files/sheets/formulaGuard.js';
import { countTime } from '../files/typedCountTime.js';
import * as cells from './index.js';

const reads = (read, examples) => {
  for (const [cell, value] of examples) assert.deepEqual(read(cell), value, `reading ${cell}`);
};

const refuses = (read, examples) => {
  for (const [cell, message] of examples) {
    assert.throws(
      () => read(cell),
      (error) => error instanceof cells.BadValue && message.test(error.message),
      `reading ${cell}`,
    );
  }
};

test('money is read as whole cents, however it is written', () => {
  reads(cells.money, [
    ['19.99', 1999],
    ['$1,299.00', 129900],
    ['1,299', 129900],
    ['19,99', 1999],
    ['19,9', 1990],
    ['1.299,00', 129900],
    ['1 299,00', 129900],
    ['1\u00a0299.50', 129950],
    ['NZ$ 5', 500],
    ['5.00 NZD', 500],
    ['.5', 50],
    ['19.9900', 1999],
    ['0', 0],
    [19.99, 1999],
    [0.1 + 0.2, 30],
    [1299, 129900],
    ['19.989999999999998', 1999],
  ]);
  reads(cells.signedMoney, [
    ['-50', -5000],
    ['-$50.00', -5000],
    ['$-50', -5000],
    ['($50.00)', -5000],
    ['50-', -5000],
    ['−0', 0],
  ]);
});

test('money with two meanings, or none, is refused', () => {
  refuses(cells.money, [
    ['1.299', /could mean 1299 or 1.299/],
    ['0.125', /fraction of a cent/],
    ['0,125', /fraction of a cent/],
    [17.3826, /fraction of a cent/],
    [`1${' '.repeat(1e6)}2`, /too long/],
    ['12,34,56', /not a number/],
    ['POA', /not a number/],
    ['$', /not a number/],
    ['€5', /not a number/],
    ['1e3', /not a number/],
    ['1$2', /not a number/],
    ['-5', /negative/],
    ['10000000', /ten million/],
    [true, /not a number/],
    [new Date(0), /not a number/],
  ]);
});

test('any amount survives being shown and read back', () => {
  const amounts = fc.integer({ min: -999_999_999, max: 999_999_999 });
  const forms = [
    cells.dollars,
    formatMoney,
    (cents) => cents / 100,
    (cents) => cells.dollars(cents).replace('.', ','),
  ];
  fc.assert(
    fc.property(amounts, (cents) => forms.every((write) => cells.signedMoney(write(cents)) === cents)),
    { seed: 1, numRuns: 2000 },
  );
});

test('quantities are whole numbers', () => {
  reads(cells.wholeNumber, [
    ['0', 0],
    ['1,250', 1250],
    ['1 250', 1250],
    ['12.0', 12],
    ['12,00', 12],
    ['1250.000', 1250],
    ['-3', -3],
    ['(3)', -3],
    [7, 7],
  ]);
  refuses(cells.wholeNumber, [
    ['1.250', /could mean/],
    ['2.5', /not a whole number/],
    ['lots', /not a number/],
    ['-', /not a number/],
    ['99999999999', /more than/],
  ]);
});

test('dates are read day first', () => {
  const forms = [
    '2027-02-01',
    '1/2/2027',
    '01/02/27',
    '1.2.2027',
    '1-Feb-27',
    '1 February 2027',
    'Feb 1, 2027',
    'Monday, 1 February 2027',
    '2027/2/1',
    '1/02/2027 0:00',
    new Date('2027-02-01'),
  ];
  reads(
    cells.day,
    forms.map((form) => [form, '2027-02-01']),
  );
  refuses(cells.day, [
    ['2/13/2027', /day first/],
    ['30/2/2027', /not a date/],
    ['1/2', /not a date/],
    [46419, /not a date/],
  ]);
});

test('opening hours come out on the 24-hour clock', () => {
  reads(cells.hours, [
    ['07:30-17:00', '07:30-17:00'],
    ['7:30 – 17:00', '07:30-17:00'],
    ['7.30am to 5pm', '07:30-17:00'],
    ['8am-12pm', '08:00-12:00'],
    ['Closed', 'closed'],
  ]);
  refuses(cells.hours, [
    ['7:30-5:00', /24-hour/],
    ['7-5', /should be like/],
    ['07:30-25:00', /should be like/],
    ['07:61-17:00', /should be like/],
  ]);
});

test('codes stay exactly as written, unless Excel has changed them', () => {
  reads(cells.code, [
    ['0017', '0017'],
    ['90.750', '90.750'],
    ['10-MAR', '10-MAR'],
    ['1E5', '1E5'],
    [9421234567890, '9421234567890'],
  ]);
  refuses(cells.code, [
    ['9.42E+12', /Excel changed/],
    ['9,42E+12', /Excel changed/],
    ['10-Mar', /Excel changed/],
    [new Date(0), /Excel changed/],
    [9.42e17, /Excel changed/],
  ]);
});

test('garbled macrons and spreadsheet errors are not taken as names', () => {
  refuses(cells.name, [
    ['WhangÄ\u0081rei', /garbled/],
    ['Taup\uFFFD', /garbled/],
    ['Whang?rei', /lost a macron/],
    ['#N/A', /spreadsheet error/],
    ['a\0b', /hidden characters/],
    ['x'.repeat(101), /100 characters/],
  ]);
  reads(cells.name, [
    ['Taupo\u0304', 'Taupō'],
    ['Two\r\nlines', 'Two lines'],
    ['Café Größe 安全', 'Café Größe 安全'],
  ]);
});

test('guarded text never starts a formula, and reads back as it was', () => {
  const texts = fc.string({ unit: fc.constantFrom(...`'=+-@"a1`), minLength: 1 });
  fc.assert(
    fc.property(texts, (text) => !/^[=+\-@]/.test(guardText(text)) && unguard(guardText(text)) === text),
    { seed: 1, numRuns: 2000 },
  );
});

test('a count time is New Zealand time unless it has an offset', () => {
  const now = Date.parse('2027-03-10T10:00:00+13:00');
  const forms = [
    '6:00',
    '6am',
    '6:00 AM',
    '10/3/2027 6:00',
    '10 Mar 2027, 6:00am',
    '2027-03-10 06:00:00',
    '2027-03-10T06:00',
    '2027-03-09T17:00:00.000Z',
  ];
  reads(
    (text) => countTime(text, now),
    forms.map((form) => [form, Date.parse('2027-03-10T06:00:00+13:00')]),
  );
  refuses(
    (text) => countTime(text, now),
    [
      ['6pm', /not come yet/],
      ['3/10/2027 6:00', /not come yet/],
      ['2027-03-10', /not a count time/],
      ['10/3/27', /not a count time/],
      ['', /not a count time/],
    ],
  );
});
