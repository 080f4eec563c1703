import type { ReactNode } from 'react';

import { TOOLS } from '@/components/tools/toolRegistry';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import type { PageList } from '@/hooks/usePageList';
import { formatCount } from '@/lib/text/format';

const { title, icon, tone } = TOOLS.pages.heading;

export function PagesHeader({ list }: { list: PageList }): ReactNode {
  const { pages, selectedPages } = list;
  const undoButton = (
    <IconButton icon="undo" label="Undo" isDisabled={!list.canUndo} onPress={list.undoEdit} />
  );
  if (selectedPages.length === 0) {
    return (
      <Header
        title={title}
        subtitle={formatCount(pages.length, 'page') + (pages.length > 1 ? ' · Hold to move' : '')}
        leading={<IconTile icon={icon} tone={tone} size="small" />}
        actions={undoButton}
      />
    );
  }

  function selectRange(): void {
    const isSelected = pages.map(({ id }) => list.selectedIds.has(id));
    list.selectPages(pages.slice(isSelected.indexOf(true), isSelected.lastIndexOf(true) + 1));
  }

  return (
    <Header
      title={`${selectedPages.length} selected`}
      navigationButton={
        <IconButton icon="close" label="Cancel selection" onPress={() => list.selectPages([])} />
      }
      actions={
        <>
          <IconButton
            icon="arrow-expand-horizontal"
            label="Select the pages in between"
            isDisabled={selectedPages.length < 2}
            onPress={selectRange}
          />
          <IconButton
            icon="select-all"
            label="Select all"
            onPress={() => list.selectPages(pages)}
          />
          {undoButton}
        </>
      }
    />
  );
}
