import { estimatePasswordStrength } from './passwordStrength';

test.each([
  ['Password2024!', 'weak'],
  ['1234567890123456', 'weak'],
  ['aaaaaaaaaaaaaaaaaaaa', 'weak'],
  ['catcatcatcatcatcat', 'weak'],
  ['ten letters', 'fair'],
  ['Tulip-harbour7', 'good'],
  ['marble orchid window cactus', 'strong'],
])('estimatePasswordStrength rates %p as %s', (password, expectedStrength) => {
  expect(estimatePasswordStrength(password)).toBe(expectedStrength);
});
