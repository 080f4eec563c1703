import { screen } from '@testing-library/react-native';

import { pressSystemBack, renderApp } from '@/tests/support/renderApp';
import { pressButton } from '@/tests/support/screenControls';
import { createTestContext, importTextPdf } from '@/tests/support/testLibrary';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

test('Remove password offers only protected documents', async () => {
  await importTextPdf(context, { title: 'Lease' });
  await importTextPdf(context, { title: 'Payslip', password: 'ten letters' });
  await renderApp(context, '/tools');

  await pressButton('Remove password');

  await screen.findByRole('button', { name: 'Payslip' });
  expect(screen.queryByRole('button', { name: 'Lease' })).toBeNull();
});

test('back from an opened copy returns to the screen that started the tool', async () => {
  await importTextPdf(context, { title: 'Lease' });
  await renderApp(context, '/tools');
  await pressButton('Watermark');
  await pressButton('Lease');
  await pressButton('Create copy');
  await pressButton('Open copy');
  await screen.findByRole('heading', { name: 'Lease (watermarked)' });

  await pressSystemBack();

  expect(screen).toHavePathname('/tools');
});
