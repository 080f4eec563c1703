import { MUTED_COLOR, PageBuilder, type SamplePage } from './samplePage';

const ACCENT_COLOR = '#1F3A5F';

/** One section a page, between the cover and the signatures. */
const SECTIONS: [title: string, ...clauses: string[]][] = [
  [
    'Rent and deposit',
    'The tenant pays a rent of £1,150 on the first day of each month, by standing order to the account that the landlord names in writing.',
    'A deposit of £1,325 is paid on signing. The landlord protects the deposit in an approved scheme within thirty days, and sends the tenant its certificate.',
    'The deposit is returned within ten working days of the end of the tenancy, less any amount agreed for unpaid rent or for damage beyond fair wear and tear.',
  ],
  [
    'Use of the property',
    'The property is let as a private home for the tenant alone. No trade or business that brings visitors to the building is carried on there.',
    'The tenant does not sublet any part of the property, or take in a lodger, without the written consent of the landlord.',
    'Music and other noise are kept to a level that cannot be heard outside the apartment between eleven at night and seven in the morning.',
  ],
  [
    'Bills and services',
    'The tenant pays for gas, electricity, water, broadband and council tax from the first day of the tenancy until its last.',
    'Both parties record the meter readings on the day that the keys are handed over, and again on the day that they are returned.',
  ],
  [
    'Repairs',
    'The landlord keeps the roof, walls, windows, drains and heating in good repair, and has the boiler inspected once a year.',
    'The tenant reports a leak or any other fault promptly. An urgent repair is started within one working day of the report.',
    'The tenant replaces light bulbs and batteries, and tests the smoke alarms once a month.',
  ],
  [
    'Alterations',
    'The tenant may hang pictures and put up shelves, provided that the walls are made good before the tenancy ends.',
    'Repainting and changes to locks, wiring or plumbing need written consent. The cost of undoing unapproved work may be taken from the deposit.',
  ],
  [
    'Pets and shared areas',
    'The tenant may keep one cat or one small dog, and is responsible for any damage that the animal causes.',
    'Stairs and landings are escape routes and are kept clear. Bicycles are stored in the rack in the courtyard.',
  ],
  [
    'Access',
    'The landlord gives at least one full day of notice before entering the property, except in an emergency.',
    'During the last month of the tenancy, the tenant allows viewings at reasonable times that are agreed beforehand.',
  ],
  [
    'Insurance',
    'The landlord insures the building and the furniture listed in the inventory. The belongings of the tenant are not covered.',
    'If fire or flood makes the property unfit to live in, no rent is due until it has been repaired.',
  ],
  [
    'Ending the tenancy',
    'After the first six months, either party may end this agreement by giving two months of notice in writing.',
    'On the last day the tenant returns every key, leaves the property clean, and gives an address to which the deposit statement can be sent.',
  ],
  [
    'Notices',
    'A notice is valid when it is delivered by hand, by first class post or by email to an address on the first page of this agreement.',
    'A notice that is posted is treated as received on the second working day after posting.',
  ],
];

const GENERAL_CLAUSES = [
  'Where this section requires consent, it is requested in writing and answered within fourteen days. Consent is not withheld without a good reason, and the reason is stated in the answer.',
  'Each party keeps a copy of any letter, receipt or photograph that concerns this section until six months after the tenancy has ended, and shows it to the other on request.',
  'If the parties disagree about this section, they first try to settle the matter between themselves. Failing that, either may refer it to an independent adjudicator.',
  'Nothing in this section takes away a right that the law gives to the tenant or to the landlord.',
];

function addHeading(page: PageBuilder, text: string): PageBuilder {
  const style = { sizePt: 20, isBold: true, color: ACCENT_COLOR };
  return page.addLine(text, style).addRule(ACCENT_COLOR, 1.5).addSpace(12);
}

function layOutCover(): PageBuilder {
  const page = new PageBuilder().addLetterhead(
    'Residential Lease Agreement',
    'Harbour Lane Lettings',
    ACCENT_COLOR,
  );
  page.addParagraph(
    'This agreement sets out the terms on which the landlord lets the property to the tenant. Please read every page before signing, and keep a copy.',
    13,
  );
  for (const [label, value] of Object.entries({
    Landlord: 'Harbour Lane Lettings Ltd',
    Tenant: 'Alex Sample',
    Property: 'Flat 2, 14 Example Street, Sampleton',
    Term: '12 months from 1 March',
    'Monthly rent': '£1,150',
    Deposit: '£1,325',
    Contact: 'lettings@example.com',
  })) {
    page.addRow(label, value, { sizePt: 13 }).addRule();
  }
  page.addSpace(20).addLine('Contents', { sizePt: 14, isBold: true, color: ACCENT_COLOR });
  SECTIONS.forEach(([title], index) => page.addRow(`${index + 1}. ${title}`, `${index + 2}`));
  return page;
}

function layOutSignatures(): PageBuilder {
  const page = addHeading(new PageBuilder(), 'Signatures');
  page.addParagraph('The parties have read this agreement and accept its terms.', 13);
  for (const party of ['Tenant', 'Landlord', 'Witness']) {
    page.addSpace(90).addRule(MUTED_COLOR).addRow(party, 'Date', { color: MUTED_COLOR });
  }
  return page;
}

export function layOutLease(): SamplePage[] {
  const sectionPages = SECTIONS.map(([title, ...clauses], sectionIndex) => {
    const page = addHeading(new PageBuilder(), `${sectionIndex + 1}. ${title}`);
    [...clauses, ...GENERAL_CLAUSES].forEach((clause, clauseIndex) =>
      page.addParagraph(`${sectionIndex + 1}.${clauseIndex + 1}  ${clause}`, 13),
    );
    return page;
  });
  return [layOutCover(), ...sectionPages, layOutSignatures()].map((page, index, pages) =>
    page.addFooter('Residential Lease Agreement', `Page ${index + 1} of ${pages.length}`),
  );
}
