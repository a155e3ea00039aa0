import { buildPublicNameSchema } from '@crewfolk/contract/names';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const schema = buildPublicNameSchema('Name', { maxLength: 60 });
const getError = (name) => schema.validate(name).error?.message;

test.each([
  'A.R.Rahman',
  'Dr.Li',
  'Ravi Kumar B.Com',
  "Siobhán O'Neil-Rao",
  'Nguyễn Thị Hường'.normalize('NFD'),
  'Blink 182',
  'Shoot 12-03-2027',
  'Shoot 2027-03-12, 10:30-12:30',
  'Class of 2026-2027',
  'Arjun.KM',
  'Vishnu.PS',
  'Sreejith.MK',
  'Anjali.VG',
  'ARUN.TV',
  'Lights.Camera.Action',
  'Shoot 12 Jan 2027, 10-12pm',
  'March 12th, 2027 10am-12pm',
  'Shoot 14/02/27 10.30',
  'Shoot 14.02.27 10.30-12.30',
  'Batch 2024-25 / 2025-26',
  'Reels 1080 × 1920',
  'Edit 3840x2160 60fps',
  'Vol. 2',
  'DJ @ Night',
  'श्रीकृष्ण सिंह',
  'दर्\u200Dया',
  'علی\u200Cرضا',
  'ശ്രീരാമന്\u200D',
  'ශ්\u200Dරී',
  'ကျော်မြွှော့',
  'བསྒྲུབས',
  '葛\u{E0100}城',
  'Tia 👩🏽\u200D🎤',
  '🏳\uFE0F\u200D🌈',
  'Take 1\uFE0F\u20E3',
  '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F} Isla',
])('%j is accepted unchanged', (name) => {
  expect(schema.validate(name)).toEqual({ value: name });
});

test.each([
  'Asha Rao\u202E',
  '\u2067Asha Rao\u2069',
  `Asha${' \u200B'.repeat(40)}Rao`,
  'Asha\u2800\u2800\u3164Rao',
  'As\u200Dha Rao\u200D',
  'Asha Rao\uFE0F\u{E0041}',
])('%j loses its invisible characters', (name) => {
  expect(schema.validate(name)).toEqual({ value: 'Asha Rao' });
});

test.each(['\u2800\u2800', '\u3164', ' \u200B ', '\u202E', '\u0301'])('%j counts as empty', (name) => {
  expect(getError(name)).toMatch(/empty/);
});

test.each([`Z${'\u0351\u0352\u0353'}`, `ก${'\u0E49'.repeat(3)}`, `क${'\u0951\u200D\u0952\u200D'.repeat(3)}`])(
  '%j has too many marks',
  (name) => {
    expect(getError(name)).toMatch(/too many marks/);
  },
);

test.each([
  'Hi Tia, WhatsApp me on 9876543210',
  '+91 (98765) 43-210',
  '98765 then 43210',
  '९८७६५४३२१०',
  '❾❽❼❻❺❹❸❷❶❶',
  'nine eight seven six five 43210',
  'https://example.test',
  'www.example.com',
  't.me/someone',
  't.me/_someone',
  'Visit EXAMPLE.IN now',
  'ｅｘａｍｐｌｅ．ｃｏｍ',
  'exam\u200Bple.c\u200Bom',
  '🔥example.com🔥',
  'example dot com',
  'example[.]com',
  'a_b@x.com',
  'Arjun@Example.KM',
  'Example.Com',
  'www.Example.KM',
  'Example.KM/arjun',
  '06.12.24.56.78',
  '9876 x 5432 10',
  '12 Jan 2027 9876543210',
])('%j holds contact details', (name) => {
  expect(getError(name)).toMatch(/phone number/);
});

test.each([
  ['12 Jan 2027, call 98765 43210 now', '98765 43210'],
  ['Visit example.com now', 'example.com'],
])('the error for %j quotes %j', (name, details) => {
  expect(getError(name)).toContain(`“${details}”`);
});

test('a phone number is rejected with any separators', () => {
  const separator = fc.constantFrom('', ' ', '-', '.', '\u200B', '\u2800', '🔥', 'x', '\u202E');
  fc.assert(
    fc.property(fc.array(separator, { minLength: 10, maxLength: 10 }), (separators) => {
      const name = separators.map((text, index) => `${9 - index}${text}`).join('');
      expect(getError(name)).toMatch(/phone number/);
    }),
    { seed: 1 },
  );
});

test('an accepted name validates to itself', () => {
  const unit = fc.constantFrom(...'aक्ع葛👩 .1', ...'\u200B\u200C\u200D\u202E\uFE0F\u2800\u0301\u034F');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const { value, error } = schema.validate(text);
      fc.pre(!error);
      expect(schema.validate(value)).toEqual({ value });
    }),
    { seed: 1, numRuns: 2000 },
  );
});
