import { detectSensitiveValues } from './detectSensitiveValues';

test.each([
  ['email', 'Write to zoë.hart+tax@mail.example.org.', 'zoë.hart+tax@mail.example.org'],
  ['iban', 'IBAN GB82 WEST 1234 5698 7654 32', 'GB82 WEST 1234 5698 7654 32'],
  ['iban', 'DE89370400440532013000 BIC COBADEFF', 'DE89370400440532013000'],
  ['iban', 'BE68 5390 0754 7034 EUR 200', 'BE68 5390 0754 7034'],
  ['iban', 'NO93\u00A08601\u00A01117\u00A0947', 'NO93 8601 1117 947'],
  ['card', 'Card 4111 1111 1111 1111', '4111 1111 1111 1111'],
  ['card', 'Card 5555-5555-5555-4444.', '5555-5555-5555-4444'],
  ['card', 'Amex 3782 822463 10005', '3782 822463 10005'],
  ['card', '12 4111 1111 1111 1111 09 27', '4111 1111 1111 1111'],
  ['account', 'Account number 4410 2287 9035\r\n02 Dec', '4410 2287 9035'],
  ['account', 'Acct. no: 00123456', '00123456'],
  ['phone', 'Call +44 20 7946 0958 today', '+44 20 7946 0958'],
  ['phone', 'Tel. 020 7946 0958', '020 7946 0958'],
  ['phone', 'Tél. 01.99.00.12.34', '01.99.00.12.34'],
  ['phone', 'Office (202) 555-0143.', '(202) 555-0143'],
  ['phone', 'Fax 202-555-0143', '202-555-0143'],
])('detectSensitiveValues finds the %s in %j', (kind, text, expectedText) => {
  expect(detectSensitiveValues(text)).toEqual([{ kind, text: expectedText }]);
});

test.each([
  ['an IBAN with wrong check digits', 'GB83 WEST 1234 5698 7654 32'],
  ['a card number with a wrong check digit', '4111 1111 1111 1112'],
  ['a date and a time', '01.12.2026 10 45'],
  ['an ISO date', '2026-12-01 2026-12-31'],
  ['amounts', '1,450.00 200.00 3,208.60'],
  ['a row of small numbers', '21 22 23 24 25 26 27 28 29 30'],
  ['a handle without a domain', 'follow @sheaf'],
])('detectSensitiveValues ignores %s', (_description, text) => {
  expect(detectSensitiveValues(text)).toEqual([]);
});

test('detectSensitiveValues finds two IBANs on one line', () => {
  const values = detectSensitiveValues('BE68 5390 0754 7034 NL91 ABNA 0417 1643 00');

  expect(values.map((value) => value.text)).toEqual([
    'BE68 5390 0754 7034',
    'NL91 ABNA 0417 1643 00',
  ]);
});
