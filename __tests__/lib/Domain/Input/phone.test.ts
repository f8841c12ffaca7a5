import {parseMobileNumber} from '../../../../lib/Domain/Input/phone';

test.each([
  '010-1234-5678',
  '01012345678',
  '+82 10 1234 5678',
  '+82 010-1234-5678',
  ' 010.1234.5678 ',
  '０１０１２３４５６７８',
])('reads %j as one number', text => {
  expect(parseMobileNumber(text)).toBe('+821012345678');
});

test.each(['', '010-1234', '02-123-4567', 'phone'])('rejects %j', text => {
  expect(parseMobileNumber(text)).toBeNull();
});
