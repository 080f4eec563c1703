import { getButton } from '@/tests/support/browser/controls';
import { expect, test } from '@/tests/support/browser/fixtures';
import { readPageTexts } from '@/tests/support/inspectPdf';
import { createTextPdf } from '@/tests/support/pdfFixtures';

const PASSWORD = 'ten letters';

test('merging a protected document gives a protected copy in the edited order', async ({
  app,
  page,
  touch,
}) => {
  await app.open({
    documents: [
      { title: 'Letter', bytes: await createTextPdf({ pages: ['One', 'Two'] }) },
      {
        title: 'Payslip',
        bytes: await createTextPdf({ pages: ['Three'], password: PASSWORD }),
        password: PASSWORD,
      },
    ],
    route: ([letter, payslip]) => `/document/${letter.id}/pages?append=${payslip.id}`,
  });
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await getButton(page, 'Open').tap();
  const getPage = (name: string) => page.getByRole('checkbox', { name });
  await getPage('Page 3 of 3').tap({ trial: true });

  await touch.holdAndDrag(getPage('Page 3 of 3'), getPage('Page 1 of 3'));
  await getButton(page, 'Save copy').tap();

  await expect(page.getByText('Documents merged')).toBeVisible();
  const [copy] = await app.listDocuments();
  expect(copy.isEncrypted).toBe(true);
  const texts = await readPageTexts(await app.copyDocumentFile(copy), PASSWORD);
  expect(texts).toEqual(['Three', 'One', 'Two']);
});
