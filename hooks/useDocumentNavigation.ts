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

interface DocumentNavigation {
  /** Closes every other document first, so that back returns to the library. `page` is an index. */
  openDocument(id: string, params?: { page?: number; query?: string }): void;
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
    return {
      returnToLibrary,
      openDocument(id, params) {
        returnToLibrary();
        router.navigate({ pathname: '/document/[id]', params: { ...params, id } });
      },
      openTool(id, toolId, params) {
        router.navigate({ pathname: `/document/[id]/${toolId}`, params: { ...params, id } });
      },
    };
  }, [navigationRef]);
}
