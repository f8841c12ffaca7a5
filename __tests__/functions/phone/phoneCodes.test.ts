/** @jest-environment node */
import {generatePhoneCode} from '../../../functions/src/phone/phoneCodes';

const codes = Array.from({length: 1000}, generatePhoneCode);

test('every code has six digits', () => {
  expect(codes.filter(code => !/^\d{6}$/.test(code))).toEqual([]);
});

test('a code can start with any digit, zero included', () => {
  expect(new Set(codes.map(code => code[0])).size).toBe(10);
});
