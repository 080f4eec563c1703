import { hasIntersection } from '@/lib/model/geometry';

import { createSignStore } from './signStore';

function createTypedMark(widthPx: number, heightPx = 64) {
  const size = { widthPx, heightPx };
  return { kind: 'typed', measuredText: { inkRect: size }, preview: size };
}

const MARK = createTypedMark(320);

async function createStoreWithMark(role = 'signature') {
  const { getState } = createSignStore(async () => ({ widthPt: 595, heightPt: 842 }));
  await getState().addMark(role, MARK, { x: 0.5, y: 0.5 });
  return { getState, ...getState(), placement: getState().placements[0] };
}

test('a new signature follows the page picker', async () => {
  const { getState, showPage } = await createStoreWithMark();

  showPage(11);

  expect(getState().placements[0].pageIndex).toBe(11);
});

test('a signature that was moved stays on its page', async () => {
  const { getState, showPage, movePlacement, placement } = await createStoreWithMark();
  movePlacement(placement.id, { ...placement.rect, x: 0 });

  showPage(11);

  expect(getState().placements[0].pageIndex).toBe(0);
});

test('a signature stays on its page once another mark is added', async () => {
  const { getState, showPage, addMark } = await createStoreWithMark();
  await addMark('date', MARK);

  showPage(11);

  expect(getState().placements.map(({ pageIndex }) => pageIndex)).toEqual([0, 0]);
});

test('a tap moves a new signature there, within the page', async () => {
  const { getState, tapPage } = await createStoreWithMark();

  tapPage({ x: 0, y: 0 });

  expect(getState().placements[0].rect).toMatchObject({ x: 0, y: 0 });
});

test('a tap beside any other mark only clears the selection', async () => {
  const { getState, tapPage, placement } = await createStoreWithMark('date');

  tapPage({ x: 0, y: 0 });

  expect(getState()).toMatchObject({ selectedId: null, placements: [placement] });
});

test('a second mark does not cover the first', async () => {
  const { getState, addMark } = await createStoreWithMark();

  await addMark('date', MARK, { x: 0.5, y: 0.5 });

  const [first, second] = getState().placements;
  expect(hasIntersection(first.rect, second.rect)).toBe(false);
});

test('turning All pages off keeps the mark on the page in view', async () => {
  const { getState, showPage, toggleAllPages, placement } = await createStoreWithMark('initials');
  toggleAllPages(placement.id);
  showPage(4);

  toggleAllPages(placement.id);

  expect(getState().placements[0]).toMatchObject({ pageIndex: 4, isOnAllPages: false });
});

test('plain text starts at 12 pt on A4', async () => {
  const { placement } = await createStoreWithMark('text');

  expect(placement.rect.h * 842).toBeCloseTo(12);
});

test('edited text keeps its position and font size', async () => {
  const { getState, replaceMark, placement } = await createStoreWithMark('text');

  replaceMark(MARK, createTypedMark(640));

  expect(getState().placements[0].rect).toEqual({ ...placement.rect, w: placement.rect.w * 2 });
});

test('edited text that would leave the page is reduced', async () => {
  const { getState, replaceMark } = await createStoreWithMark('text');

  replaceMark(MARK, createTypedMark(6400));

  const { x, w } = getState().placements[0].rect;
  expect(x + w).toBeCloseTo(1);
});
