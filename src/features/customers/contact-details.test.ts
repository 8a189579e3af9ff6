import { buildEmailUrl, buildPhoneUrl } from './contact-details';

test.each([
  ['+351 254 000 118', 'tel:+351254000118'],
  ['(+351) 254.000.118', 'tel:+351254000118'],
  ['(707) 555-0142', 'tel:7075550142'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['0471/123456', 'tel:0471123456'],
  ['Tel. 254 000 118 ext. 12', 'tel:254000118'],
  ['254 000 118 / 912 000 000', 'tel:254000118'],
  ['ask at the gate', null],
])('the phone number %s has the URL %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test('an e-mail address cannot add headers to the message', () => {
  expect(buildEmailUrl('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com');
});
