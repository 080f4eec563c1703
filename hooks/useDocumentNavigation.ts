import { router, useNavigationContainerRef } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useMemo } from 'react';

/** Each id is also the name of the tool's route under `app/document/[id]`. */
export type ToolId =
  | 'ocr'
  | 'sign'
  | 'protect'
  | 'remove-password'
  | 'redact'
  | 'watermark'
  | 'export'
  | 'pages'
  | 'compress';

interface ViewerParams {
  /** A page index. */
  page?: number;
  query?: string;
}

interface DocumentNavigation {
  /** Closes every other document first, so that back returns to the library. */
  openDocument(id: string, params?: ViewerParams): void;
  /** Opens the document above the current screen, which keeps its unsaved work. */
  pushDocument(id: string): void;
  openTool(id: string, toolId: ToolId, params?: Record<string, string>): void;
  /** Returns to the drawer screen that the user came from. */
  returnToLibrary(): void;
}

export function useDocumentNavigation(): DocumentNavigation {
  const navigationRef = useNavigationContainerRef();

  return useMemo(() => {
    function returnToLibrary(): void {
      navigationRef.dispatch(StackActions.popTo('(drawer)'));
    }

    // `router.push` would stay in an open document's stack: it does not compare a nested `[id]`.
    function pushDocument(id: string, { page, query }: ViewerParams = {}): void {
      const params = { id, page: page?.toString(), query };
      navigationRef.dispatch(StackActions.push('document/[id]', { id, screen: 'index', params }));
    }

    return {
      returnToLibrary,
      pushDocument,
      openDocument(id, params) {
        returnToLibrary();
        pushDocument(id, params);
      },
      openTool(id, toolId, params) {
        router.navigate({ pathname: `/document/[id]/${toolId}`, params: { ...params, id } });
      },
    };
  }, [navigationRef]);
}
