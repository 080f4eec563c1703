import { createRedaction, createRedactionStore } from './redaction';

const RECT = { x: 0.1, y: 0.1, w: 0.2, h: 0.05 };

function createSearch(text, pageIndexes) {
  const marks = pageIndexes.map((pageIndex) => ({ pageIndex, rect: RECT }));
  return { text, marks, noteCount: 0, isInTitle: false };
}

function listMarkedPages(store) {
  return store.getState().marks.map((mark) => mark.pageIndex);
}

test('undo restores the rectangle of a moved mark', () => {
  const store = createRedactionStore();
  store.getState().addMark({ pageIndex: 0, rect: RECT });
  store.getState().setMarkRect(store.getState().selectedMarkId, { ...RECT, x: 0.5 });

  store.getState().undo();

  expect(store.getState().marks[0].rect).toEqual(RECT);
});

test('undo removes a search and all of its marks in one step', () => {
  const store = createRedactionStore();
  store.getState().addSearches([createSearch('4410', [0, 1, 2])]);

  store.getState().undo();

  expect(createRedaction(store.getState())).toEqual({ marks: [], terms: [] });
});

test('repeatMark skips the pages that already have the rectangle', () => {
  const store = createRedactionStore();
  store.getState().addMark({ pageIndex: 1, rect: RECT });

  store.getState().repeatMark({ pageIndex: 1, rect: RECT }, 3);

  expect(listMarkedPages(store)).toEqual([1, 0, 2]);
});

test('addSearches replaces an earlier search for another spelling of the term', () => {
  const store = createRedactionStore();
  store.getState().addSearches([createSearch('4410 2287', [0, 1])]);

  store.getState().addSearches([createSearch('4410-2287', [0, 1])]);

  expect(listMarkedPages(store)).toEqual([0, 1]);
});

test('deleteTerm keeps drawn marks and the marks of other terms', () => {
  const store = createRedactionStore();
  store.getState().addMark({ pageIndex: 0, rect: RECT });
  store.getState().addSearches([createSearch('4410 2287', [1]), createSearch('4410', [2])]);

  store.getState().deleteTerm('4410 2287');

  expect(listMarkedPages(store)).toEqual([0, 2]);
});

test('createRedaction exempts a page whose mark the user deleted', () => {
  const store = createRedactionStore();
  store.getState().addSearches([createSearch('4410', [0, 1])]);

  store.getState().deleteMark(store.getState().marks[1].id);

  expect(createRedaction(store.getState()).terms).toEqual([
    { text: '4410', exemptPageIndexes: [1] },
  ]);
});
