import {parseWebUrl} from '../../../../lib/Domain/Input/webUrl';

test.each([
  'blog.naver.com/x',
  ' https://blog.naver.com/x\n',
  'HTTPS://blog.naver.com/x',
  '\u200bblog.naver.com/x',
  '장어 맛집 후기 : 네이버 블로그 https://blog.naver.com/x',
])('reads %j as one link', text => {
  expect(parseWebUrl(text)).toBe('https://blog.naver.com/x');
});

test.each([
  '',
  'my review',
  '5.12',
  'tel:0212345678',
  'file:///etc/hosts',
  'name@example.com',
  'https://a.com https://b.com',
])('rejects %j', text => {
  expect(parseWebUrl(text)).toBeNull();
});
