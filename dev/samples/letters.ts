import { MUTED_COLOR, PageBuilder, type SamplePage } from './samplePage';

const LETTER_BY_LANGUAGE = {
  english: {
    heading: 'Notice of renewal',
    sender: 'Harbour Lane Lettings, 14 Example Street, Sampleton',
    paragraphs: [
      'Dear resident,',
      'Thank you for your letter about the apartment on the second floor. We are pleased to confirm that the agreement will continue for another twelve months from the first of March.',
      'The monthly rent stays the same, and your deposit remains protected. Please read the enclosed schedule, sign both copies and return one of them to our office before the end of February.',
      'An engineer will visit in the spring to inspect the boiler and the smoke alarms. We will write again to arrange a convenient morning.',
      'Yours faithfully,',
      'The lettings team',
    ],
  },
  cyrillic: {
    heading: 'Уведомление о продлении',
    sender: 'Жилищное управление, улица Примерная, дом 14',
    paragraphs: [
      'Уважаемый жилец!',
      'Благодарим вас за письмо о квартире на втором этаже. Подтверждаем, что договор будет продлён ещё на двенадцать месяцев с первого марта.',
      'Ежемесячная плата не изменится, а залог останется на отдельном счёте. Пожалуйста, прочитайте приложение, подпишите оба экземпляра и верните один из них до конца февраля.',
      'Весной инженер проверит отопление и пожарные датчики. Мы напишем вам, чтобы выбрать удобное время.',
      'С уважением,',
      'Отдел аренды',
    ],
  },
};

export type LetterLanguage = keyof typeof LETTER_BY_LANGUAGE;

export function layOutLetter(language: LetterLanguage, heading?: string): SamplePage {
  const letter = LETTER_BY_LANGUAGE[language];
  const page = new PageBuilder()
    .addLine(heading ?? letter.heading, { sizePt: 28, isBold: true })
    .addSpace(8)
    .addLine(letter.sender, { sizePt: 12, color: MUTED_COLOR })
    .addRule()
    .addSpace(24);
  // Cyrillic letters are wider than the Latin ones that wrapping assumes.
  const widthRatio = language === 'cyrillic' ? 1.12 : 1;
  letter.paragraphs.forEach((paragraph) => page.addParagraph(paragraph, 14, widthRatio));
  return page;
}
