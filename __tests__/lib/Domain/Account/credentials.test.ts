import {
  isEmailAddress,
  parsePhoneCode,
} from '../../../../lib/Domain/Account/credentials';

test.each([
  '012345',
  ' 012 345\n',
  '012-345',
  '０１２３４５',
  '[마감콕] 인증번호는 012345입니다. 10분 안에 입력해 주세요.',
  '[Magamkok] Your code is 012345. Enter it within 10 minutes.',
])('finds the code in %j', text => {
  expect(parsePhoneCode(text)).toBe('012345');
});

test.each(['', '12345', '1234567', '123a456', '010-1234-5678'])(
  'finds no code in %j',
  text => {
    expect(parsePhoneCode(text)).toBeNull();
  },
);

test.each([
  ['so.dam+blog@example.co.kr', true],
  ['sodam@example', false],
  ['so dam@example.com', false],
  ['', false],
])('isEmailAddress(%j) is %s', (text, expected) => {
  expect(isEmailAddress(text)).toBe(expected);
});
