import type { ReactNode } from 'react';

import { DrawerHeader } from '@/components/drawer/DrawerHeader';
import { PdfImportSheets } from '@/components/import/PdfImportSheets';
import { AdBannerSlot } from '@/components/library/AdBannerSlot';
import { DocumentBrowser } from '@/components/library/DocumentBrowser';
import { LibraryActions } from '@/components/library/LibraryActions';
import { PageStackIllustration } from '@/components/library/PageStackIllustration';
import { ScanActionSheets } from '@/components/scan/ScanActionSheets';
import { UnfinishedScanCard } from '@/components/scan/UnfinishedScanCard';
import { ThemeToggle } from '@/components/settings/ThemeToggle';
import { AppLogo } from '@/components/ui/AppLogo';
import { StateView } from '@/components/ui/StateView';
import { usePdfImport } from '@/hooks/usePdfImport';
import { useScanActions } from '@/hooks/useScanActions';

export default function LibraryScreen(): ReactNode {
  const pdfImport = usePdfImport();
  const scanActions = useScanActions();
  return (
    <>
      <DocumentBrowser
        header={
          <DrawerHeader title="Sheaf" leading={<AppLogo size={30} />} actions={<ThemeToggle />} />
        }
        actions={
          <>
            <LibraryActions
              onScan={scanActions.scanPages}
              onImportPdf={pdfImport.pickPdf}
              onImportImage={scanActions.importImages}
            />
            <UnfinishedScanCard />
          </>
        }
        emptyState={
          <StateView
            illustration={<PageStackIllustration icon="line-scan" tone="blue" />}
            title="No documents yet"
            message={'Scan paper, or import a PDF or photos.\nEverything stays on this phone.'}
          />
        }
        footer={<AdBannerSlot />}
      />
      <PdfImportSheets pdfImport={pdfImport} />
      <ScanActionSheets actions={scanActions} />
    </>
  );
}
