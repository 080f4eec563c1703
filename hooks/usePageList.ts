import { useState } from 'react';

import type { OpenDocument } from '@/lib/documents/openDocument';
import { listSourcePages, type PageListItem } from '@/lib/features/pages/pageList';
import { rotateClockwise } from '@/lib/model/geometry';
import { moveItems } from '@/lib/model/moveItems';

const MAX_UNDO_COUNT = 100;

export interface ListedPage extends PageListItem {
  id: string;
}

export interface PageList {
  pages: ListedPage[];
  /** In the order of `pages`. */
  selectedPages: ListedPage[];
  selectedIds: ReadonlySet<string>;
  hasChanges: boolean;
  canUndo: boolean;
  selectPages(pages: ListedPage[]): void;
  togglePage(page: ListedPage): void;
  appendDocument(source: OpenDocument): void;
  movePages(pages: ListedPage[], toIndex: number): void;
  rotatePages(pages: ListedPage[]): void;
  deletePages(pages: ListedPage[]): void;
  undoEdit(): void;
}

interface History {
  pages: ListedPage[];
  /** The latest first. */
  earlierLists: ListedPage[][];
}

function listPages(source: OpenDocument): ListedPage[] {
  return listSourcePages(source).map((page) => ({
    ...page,
    id: `${source.handle}:${page.pageIndex}`,
  }));
}

function getIds(pages: ListedPage[]): Set<string> {
  return new Set(pages.map(({ id }) => id));
}

/** The pages of the copy that the Pages tool will create, with selection and undo. */
export function usePageList(source: OpenDocument): PageList {
  const [{ pages, earlierLists }, setHistory] = useState<History>(() => ({
    pages: listPages(source),
    earlierLists: [],
  }));
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const selectedPages = pages.filter(({ id }) => selectedIds.has(id));

  function editPages(getPages: (pages: ListedPage[]) => ListedPage[]): void {
    setHistory((history) => ({
      pages: getPages(history.pages),
      earlierLists: [history.pages, ...history.earlierLists].slice(0, MAX_UNDO_COUNT),
    }));
  }

  return {
    pages,
    selectedPages,
    selectedIds,
    hasChanges:
      pages.length !== source.pageCount ||
      pages.some(
        (page, index) => page.source !== source || page.pageIndex !== index || page.rotation !== 0,
      ),
    canUndo: earlierLists.length > 0,
    selectPages: (targets) => setSelectedIds(getIds(targets)),
    togglePage({ id }) {
      const ids = getIds(selectedPages);
      if (!ids.delete(id)) ids.add(id);
      setSelectedIds(ids);
    },
    appendDocument: (appended) => editPages((list) => [...list, ...listPages(appended)]),
    movePages: (targets, toIndex) => editPages((list) => moveItems(list, targets, toIndex)),
    rotatePages(targets) {
      const ids = getIds(targets);
      editPages((list) =>
        list.map((page) =>
          ids.has(page.id) ? { ...page, rotation: rotateClockwise(page.rotation) } : page,
        ),
      );
    },
    deletePages(targets) {
      const ids = getIds(targets);
      editPages((list) => list.filter(({ id }) => !ids.has(id)));
      setSelectedIds(getIds(selectedPages.filter(({ id }) => !ids.has(id))));
    },
    undoEdit: () =>
      setHistory((history) => {
        const [previousList, ...olderLists] = history.earlierLists;
        return previousList ? { pages: previousList, earlierLists: olderLists } : history;
      }),
  };
}
