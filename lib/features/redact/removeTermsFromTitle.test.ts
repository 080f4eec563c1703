import { removeTermsFromTitle } from './removeTermsFromTitle';

test.each([
  ['Statement 4410-2287 December', ['4410 2287'], 'Statement December'],
  ['Statement (44102287)', ['4410 2287'], 'Statement'],
  ['ZOË HART - payslip', ['zoe hart'], 'payslip'],
  ['Statement 4410 2287', ['4410', '4410 2287'], 'Statement'],
  ['Form 12 1234 34', ['1234'], 'Form'],
  ['4410 2287', ['4410 2287'], 'Document'],
  ['- Draft -', ['4410'], '- Draft -'],
])('removeTermsFromTitle turns %j without %j into %j', (title, terms, expectedTitle) => {
  expect(removeTermsFromTitle(title, terms)).toBe(expectedTitle);
});
