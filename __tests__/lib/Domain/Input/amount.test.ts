import {parseAmountKrw} from '../../../../lib/Domain/Input/amount';

test.each([
  '50000',
  '50,000',
  '50000원',
  '5만',
  '5 만 원',
  '오만원',
  '₩50,000',
  '５０，０００',
  '5만'.normalize('NFD'),
])('reads %s as 50,000 won', text => {
  expect(parseAmountKrw(text)).toBe(50_000);
});

test.each([
  ['1.5만', 15_000],
  ['1만5천원', 15_000],
  ['만오천원', 15_000],
  ['2,400만', 24_000_000],
  ['1억 2천만', 120_000_000],
  ['0', 0],
])('reads %s as %i won', (text, expected) => {
  expect(parseAmountKrw(text)).toBe(expected);
});

test.each([
  '',
  '원',
  '-5000',
  '100.5',
  '50.000',
  '5,00',
  '1e5',
  '5만만',
  '무료',
])('rejects %j', text => {
  expect(parseAmountKrw(text)).toBeNull();
});
