/** @jest-environment node */
import {getCallerAddress} from '../../../functions/src/phone/callerAddress';

test.each([
  ['the only entry', '203.0.113.7', '203.0.113.7'],
  [
    'the entry that the proxy appended',
    '198.51.100.1, 192.0.2.9,203.0.113.7',
    '203.0.113.7',
  ],
  ['the IPv4 form of a mapped address', '::ffff:203.0.113.7', '203.0.113.7'],
  [
    'the /64 prefix of an IPv6 address',
    '2001:DB8:1:2:a:b:c:d',
    '2001:db8:1:2::',
  ],
  ['a shared value for a malformed entry', '203.0.113.7, text', 'unknown'],
  ['a shared value without the header', undefined, 'unknown'],
])('returns %s', (_, header, expected) => {
  expect(getCallerAddress({'x-forwarded-for': header})).toBe(expected);
});
