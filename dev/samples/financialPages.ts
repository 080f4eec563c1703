import { MUTED_COLOR, PageBuilder, type SamplePage } from './samplePage';

// Every name is invented. The IBAN, phone number and domain are those reserved for examples.

const TABLE_STYLE = { sizePt: 12 };

function addTable(page: PageBuilder, title: string, rows: Record<string, string>): PageBuilder {
  page.addLine(title, { sizePt: 14, isBold: true }).addRule(MUTED_COLOR, 1);
  Object.entries(rows).forEach(([label, value]) =>
    page.addRow(label, value, TABLE_STYLE).addRule(),
  );
  return page.addSpace(16);
}

export function layOutStatement(): SamplePage[] {
  const createPage = (): PageBuilder =>
    new PageBuilder().addLetterhead('Northfield Bank', 'Current account statement', '#0F5F56');
  const summaryPage = addTable(createPage(), 'Your details', {
    'Account holder': 'Alex Sample',
    'Account number': '4410 2287 9031',
    IBAN: 'GB82 WEST 1234 5698 7654 32',
    Email: 'alex.sample@example.com',
    Phone: '+44 7700 900123',
  });
  addTable(summaryPage, 'Summary for March', {
    'Opening balance': '£3,410.20',
    'Money in': '£2,486.40',
    'Money out': '£2,781.87',
    'Closing balance': '£3,114.73',
  });
  const transactionPage = addTable(createPage(), 'Transactions', {
    '01 Mar   Harbour Lane Lettings, rent': '-£1,150.00',
    '01 Mar   Harbour Lane Lettings, deposit': '-£1,325.00',
    '04 Mar   Corner Grocer': '-£28.35',
    '09 Mar   Sampleton Energy': '-£96.00',
    '12 Mar   City Transit': '-£64.50',
    '17 Mar   Sampleton Water': '-£38.12',
    '21 Mar   Riverside Books': '-£79.90',
    '28 Mar   Brightwell Studio, salary': '£2,486.40',
  });
  return [summaryPage, transactionPage].map((page, index) =>
    page.addFooter('Account 4410 2287 9031', `Page ${index + 1} of 2`),
  );
}

export function layOutPayslip(): SamplePage {
  const page = new PageBuilder().addLetterhead('Brightwell Studio', 'Payslip for March', '#5B3A8C');
  addTable(page, 'Employee', { Name: 'Alex Sample', 'Staff number': '00417', Paid: '28 March' });
  addTable(page, 'Earnings', { Salary: '£3,100.00', Overtime: '£180.00' });
  addTable(page, 'Deductions', { Tax: '£446.50', Insurance: '£183.10', Pension: '£164.00' });
  return page.addRow('Net pay', '£2,486.40', { sizePt: 18, isBold: true });
}

export function layOutReceipt(): SamplePage {
  const page = new PageBuilder(300, 460, 28)
    .addLine('Corner Grocer', { sizePt: 22, isBold: true })
    .addSpace(4)
    .addLine('3 Market Row, Sampleton', { color: MUTED_COLOR })
    .addLine('4 March, 17:42', { color: MUTED_COLOR })
    .addRule();
  for (const [item, price] of Object.entries({
    'Sourdough loaf': '3.80',
    'Whole milk': '1.65',
    'Free range eggs': '3.20',
    'Ground coffee': '6.50',
    'Olive oil': '7.95',
    'Vine tomatoes': '2.40',
    Apples: '2.85',
  })) {
    page.addSpace(4).addRow(item, price, { sizePt: 13 });
  }
  return page
    .addRule()
    .addRow('Total', '£28.35', { sizePt: 17, isBold: true })
    .addSpace(24)
    .addLine('Paid by card. Thank you!', { color: MUTED_COLOR });
}
