import { createStore, type StoreApi } from 'zustand';

import {
  groupRectsByPage,
  type Redaction,
  type RedactionMark,
} from '@/lib/features/redact/redaction';
import { isSameTerm, type TermSearch } from '@/lib/features/redact/termSearch';
import type { PageRect } from '@/lib/model/geometry';

const MAX_UNDO_COUNT = 100;

export interface DraftMark extends RedactionMark {
  id: number;
  /** The term whose search created the mark, or null for a drawn mark. */
  term: string | null;
}

export interface RedactionDraft {
  marks: DraftMark[];
  searches: TermSearch[];
}

export interface RedactionState extends RedactionDraft {
  undoStack: RedactionDraft[];
  selectedMarkId: number | null;
  selectMark(id: number | null): void;
  /** Adds a drawn mark, and selects it. */
  addMark(mark: RedactionMark): void;
  setMarkRect(id: number, rect: PageRect): void;
  deleteMark(id: number): void;
  repeatMark(mark: RedactionMark, pageCount: number): void;
  /** Searching for a term again replaces its marks. */
  addSearches(searches: TermSearch[]): void;
  deleteTerm(text: string): void;
  undo(): void;
}

function isSameRect(first: PageRect, second: PageRect): boolean {
  return (
    first.x === second.x && first.y === second.y && first.w === second.w && first.h === second.h
  );
}

function removeTerms(draft: RedactionDraft, texts: string[]): RedactionDraft {
  const searches = draft.searches.filter(
    (search) => !texts.some((text) => isSameTerm(text, search.text)),
  );
  const keptTerms = new Set(searches.map((search) => search.text));
  const marks = draft.marks.filter((mark) => mark.term === null || keptTerms.has(mark.term));
  return { marks, searches };
}

/** One store per visit to the Redact screen, so that no term outlives the screen. */
export function createRedactionStore(): StoreApi<RedactionState> {
  let nextMarkId = 1;

  function createMark({ pageIndex, rect }: RedactionMark, term: string | null): DraftMark {
    return { id: nextMarkId++, pageIndex, rect, term };
  }

  return createStore<RedactionState>((set, get) => {
    function commitChange(change: Partial<RedactionState>): void {
      const { marks, searches, undoStack } = get();
      set({ ...change, undoStack: [...undoStack, { marks, searches }].slice(-MAX_UNDO_COUNT) });
    }

    return {
      marks: [],
      searches: [],
      undoStack: [],
      selectedMarkId: null,
      selectMark: (id) => set({ selectedMarkId: id }),
      addMark(mark) {
        const newMark = createMark(mark, null);
        commitChange({ marks: [...get().marks, newMark], selectedMarkId: newMark.id });
      },
      setMarkRect(id, rect) {
        const marks = get().marks.map((mark) => (mark.id === id ? { ...mark, rect } : mark));
        commitChange({ marks });
      },
      deleteMark(id) {
        commitChange({ marks: get().marks.filter((mark) => mark.id !== id), selectedMarkId: null });
      },
      repeatMark({ rect }, pageCount) {
        const { marks } = get();
        const coveredPageIndexes = new Set(
          marks.filter((mark) => isSameRect(mark.rect, rect)).map((mark) => mark.pageIndex),
        );
        const copies = Array.from({ length: pageCount }, (_, pageIndex) => pageIndex)
          .filter((pageIndex) => !coveredPageIndexes.has(pageIndex))
          .map((pageIndex) => createMark({ pageIndex, rect }, null));
        commitChange({ marks: [...marks, ...copies], selectedMarkId: null });
      },
      addSearches(searches) {
        const texts = searches.map((search) => search.text);
        const draft = removeTerms(get(), texts);
        const newMarks = searches.flatMap((search) =>
          search.marks.map((mark) => createMark(mark, search.text)),
        );
        commitChange({
          marks: [...draft.marks, ...newMarks],
          searches: [...draft.searches, ...searches],
          selectedMarkId: null,
        });
      },
      deleteTerm: (text) => commitChange(removeTerms(get(), [text])),
      undo() {
        const { undoStack } = get();
        set({ ...undoStack.at(-1), undoStack: undoStack.slice(0, -1), selectedMarkId: null });
      },
    };
  });
}

/** Returns the pages on which the user deleted a mark that `search` had created. */
function listUnmarkedPages(search: TermSearch, marks: DraftMark[]): number[] {
  const keptRectsByPage = groupRectsByPage(marks.filter((mark) => mark.term === search.text));
  return [...groupRectsByPage(search.marks)]
    .filter(([pageIndex, rects]) => (keptRectsByPage.get(pageIndex)?.length ?? 0) < rects.length)
    .map(([pageIndex]) => pageIndex);
}

export function createRedaction({ marks, searches }: RedactionDraft): Redaction {
  const terms = searches.map((search) => ({
    text: search.text,
    exemptPageIndexes: listUnmarkedPages(search, marks),
  }));
  return { marks, terms };
}
