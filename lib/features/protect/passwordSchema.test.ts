import { encodePdfBoxPassword } from '@/dev/common/pdfium/saslPrep';

import { passwordSchema } from './passwordSchema';

test.each([
  ['7 characters', '1234567', /at least 8/],
  ['129 characters', 'a'.repeat(129), /up to 128/],
  ['a tab', 'ten\tletters', /invisible/],
  ['a zero-width joiner', 'ten\u200Dletters', /invisible/],
  ['a grapheme joiner', 'ten\u034Fletters', /invisible/],
  ['an emoji above U+FFFF', 'ten letters 🔑', /emoji/],
  ['a variation selector', 'ten letters ❤\uFE0F', /emoji/],
  ['a private-use character', 'ten letters \uE000', /special symbol/],
  ['an unpaired surrogate', 'ten letters \uD83D', /special symbol/],
  ['a combining accent', 'cafe\u0301 au lait', /plain characters/],
  ['a no-break space', 'ten\u00A0letters', /plain characters/],
  ['a superscript', 'ten letters²', /plain characters/],
  ['a ligature', '\uFB01ve letters', /plain characters/],
  ['Hebrew and Latin letters', 'סיסמהabcסיסמה', /mix right-to-left/],
  ['Hebrew letters and a final digit', 'סיסמהסודית1', /start and end/],
  ['a character across byte 127', 'я'.repeat(70), /Too long/],
])('passwordSchema refuses a password with %s, and names the cause', (_name, password, cause) => {
  expect(passwordSchema.safeParse(password).error.issues[0].message).toMatch(cause);
});

test('passwordSchema accepts no character that SASLprep changes or prohibits', () => {
  const characters = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));
  const passwords = characters.map((character) => `secret${character}word`);

  const changedPasswords = passwords.filter(
    (password) => Buffer.from(encodePdfBoxPassword(password) ?? []).toString() !== password,
  );

  expect(changedPasswords.length).toBeGreaterThan(0);
  expect(changedPasswords.filter((password) => passwordSchema.safeParse(password).success)).toEqual(
    [],
  );
});
