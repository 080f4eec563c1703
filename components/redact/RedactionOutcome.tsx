import type { ReactNode } from 'react';

import { ToolResult } from '@/components/job/ToolResult';
import { TOOLS } from '@/components/tools/toolRegistry';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { Redaction, RedactionResult } from '@/lib/features/redact/redaction';
import { formatCount, formatPageList } from '@/lib/text/format';

import { describeMarks } from './describeRedaction';

export interface RedactionReport extends RedactionResult, Redaction {
  unsearchablePageIndexes: number[];
}

function describeRemovals({ removedAnnotationCount, isTitleChanged }: RedactionReport): string {
  const removals = [
    isTitleChanged && 'part of the title',
    removedAnnotationCount > 0 && `${removedAnnotationCount} of your annotations`,
    'document details, bookmarks, attachments and scripts',
  ];
  return `Also left out: ${removals.filter(Boolean).join(', ')}.`;
}

/** The result screen, which says what the verification of the copy covered. */
export function RedactionOutcome({ report }: { report: RedactionReport }): ReactNode {
  const { document, marks, terms, rasterizedPageCount, unsearchablePageIndexes } = report;
  const exemptPageIndexes = [...new Set(terms.flatMap((term) => term.exemptPageIndexes))].sort(
    (first, second) => first - second,
  );
  const checkedPageCount = document.pageCount - exemptPageIndexes.length;
  const rowProps = { icon: 'check', tone: 'green' } as const;
  return (
    <ToolResult
      heading={TOOLS.redact.heading}
      document={document}
      title="Redacted and checked"
      offersAncestorDeletion
    >
      {exemptPageIndexes.length > 0 && (
        <Notice kind="warning">
          {`You unmarked a match on ${formatPageList(exemptPageIndexes)}, so the copy may still show it.`}
        </Notice>
      )}
      {unsearchablePageIndexes.length > 0 && (
        <Notice kind="warning">
          {`Sheaf couldn't search ${formatPageList(unsearchablePageIndexes)}. Look before you share.`}
        </Notice>
      )}
      <RowGroup title="What was checked">
        {marks.length > 0 && (
          <ListRow
            {...rowProps}
            title="Every mark is solid black"
            subtitle={describeMarks(marks)}
          />
        )}
        {marks.length > 0 && (
          <ListRow
            {...rowProps}
            title="Marked pages have no text left"
            subtitle={`Saved as ${formatCount(rasterizedPageCount, 'picture')}, with nothing underneath`}
          />
        )}
        {terms.length > 0 && (
          <ListRow
            {...rowProps}
            title={
              exemptPageIndexes.length > 0
                ? 'A search of the other pages finds nothing'
                : 'A search of the copy finds nothing'
            }
            subtitle={`${formatCount(terms.length, 'term')} checked on ${formatCount(checkedPageCount, 'page')}`}
          />
        )}
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {describeRemovals(report)}
      </Text>
    </ToolResult>
  );
}
