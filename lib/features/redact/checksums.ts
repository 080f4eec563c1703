/** ISO/IEC 7812-1: the Luhn check digit of a payment card number. */
export function hasValidLuhnChecksum(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return sum % 10 === 0;
}

/** ISO 13616: the MOD 97-10 check digits of an IBAN without separators. */
export function hasValidIbanChecksum(iban: string): boolean {
  const remainder = [...iban.slice(4), ...iban.slice(0, 4)].reduce((total, character) => {
    const value = parseInt(character, 36);
    return (total * (value > 9 ? 100 : 10) + value) % 97;
  }, 0);
  return remainder === 1;
}
