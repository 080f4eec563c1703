import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DocumentCard } from '@/components/library/DocumentCard';
import { TOOLS } from '@/components/tools/toolRegistry';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { StateView } from '@/components/ui/StateView';
import { ToolFrame } from '@/components/ui/ToolFrame';
import { useDocumentNavigation } from '@/hooks/useDocumentNavigation';
import { countFiles, type ExportRequest } from '@/lib/features/export/exportRequest';
import { createExportName } from '@/lib/features/export/fileNames';
import type { Document } from '@/lib/model/document';
import { formatPageList } from '@/lib/text/format';

import { describeFiles, describePageRange } from './describeExport';

interface ExportResultProps {
  document: Document;
  request: ExportRequest;
  onExportAgain(): void;
}

/** Follows a save. The share sheet reports no outcome, so sharing returns to the form. */
export function ExportResult({
  document,
  request,
  onExportAgain,
}: ExportResultProps): ReactElement {
  const { returnToLibrary } = useDocumentNavigation();
  return (
    <ToolFrame
      {...TOOLS.export.heading}
      subtitle={document.title}
      footer={
        <ButtonRow>
          <Button label="Export again" variant="secondary" onPress={onExportAgain} />
          <Button
            label="Done"
            onPress={() => (router.canGoBack() ? router.back() : returnToLibrary())}
          />
        </ButtonRow>
      }
    >
      <View>
        <StateView
          icon="check"
          tone="teal"
          title={`${describeFiles(request)} saved`}
          message={
            countFiles(request) > 1
              ? 'They are in a new folder, in the place you chose.'
              : 'It is in the place you chose.'
          }
        />
        <DocumentCard
          document={document}
          title={createExportName(request.fileName)}
          subtitle={`${request.format.toUpperCase()} · ${describePageRange(request)}`}
        />
      </View>
      {request.omittedPageIndexes && (
        <Notice kind="warning">
          {`Left out ${formatPageList(request.omittedPageIndexes)}, which Sheaf can't read.`}
        </Notice>
      )}
    </ToolFrame>
  );
}
