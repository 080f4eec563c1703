import { createLabelledAdSlot } from '@/dev/common/labelledAdSlot';

test.each(['unknown', 'non_personalised'])(
  'consent %s gives no personalised ad',
  async (consent) => {
    expect(await createLabelledAdSlot(() => true).show(consent)).toEqual({ label: 'Test ad' });
  },
);

test('there is no ad, and no error, without a network', async () => {
  expect(await createLabelledAdSlot(() => false).show('personalised')).toBeNull();
});
