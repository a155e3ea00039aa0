import { formatPlainTime, plainTimeSchema } from '@crewfolk/contract/times';
import { convertToLocalTime, convertToTimestamp, formatTimeZone } from '@crewfolk/contract/timeZones';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

test.each([
  ['00:00', '12:00 am'],
  ['07:05', '7:05 am'],
  ['12:15', '12:15 pm'],
  ['23:59', '11:59 pm'],
])('the time %s is valid and formatted as %j', (time, expected) => {
  expect(plainTimeSchema.validate(time)).toEqual({ value: time });
  expect(formatPlainTime(time)).toBe(expected);
});

describe('time zones', () => {
  test.each([
    ['2027-03-14', '19:30', 'Asia/Kolkata', '2027-03-14T14:00:00.000Z'],
    ['2027-03-14', '00:00', 'America/New_York', '2027-03-14T05:00:00.000Z'],
    ['2027-03-14', '03:00', 'America/New_York', '2027-03-14T07:00:00.000Z'],
    ['2027-01-01', '09:00', 'Pacific/Kiritimati', '2026-12-31T19:00:00.000Z'],
  ])('%s %s in %s is %s', (date, time, timeZone, expected) => {
    expect(convertToTimestamp({ date, time }, timeZone)).toBe(expected);
  });

  test.each([
    ['Asia/Calcutta', 'Kolkata time'],
    ['America/Godthab', 'Nuuk time'],
    ['Etc/GMT+5', 'UTC-5'],
    ['Etc/GMT-10', 'UTC+10'],
  ])('%s is labelled %j', (timeZone, expected) => {
    expect(formatTimeZone(timeZone)).toBe(expected);
  });

  test('a time that a clock change skips has no instant', () => {
    expect(convertToTimestamp({ date: '2027-03-14', time: '02:30' }, 'America/New_York')).toBeNull();
  });

  test('a time that a clock change repeats is its first occurrence', () => {
    expect(convertToTimestamp({ date: '2027-11-07', time: '01:30' }, 'America/New_York')).toBe(
      '2027-11-07T05:30:00.000Z',
    );
  });

  test('every local time survives conversion to an instant', () => {
    const instant = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2037, 0) });
    const property = fc.property(
      instant,
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      (epochMs, timeZone) => {
        const localTime = convertToLocalTime(epochMs, timeZone);
        expect(convertToLocalTime(convertToTimestamp(localTime, timeZone), timeZone)).toEqual(localTime);
      },
    );
    fc.assert(property, { seed: 8 });
  });
});
