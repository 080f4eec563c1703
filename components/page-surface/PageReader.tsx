import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useOpenDocument } from '@/context/documentSession';
import { useServices } from '@/hooks/useServices';

const READER_ACTIONS = [
  { name: 'nextPage', label: 'Next page' },
  { name: 'previousPage', label: 'Previous page' },
  { name: 'zoomIn', label: 'Zoom in' },
  { name: 'zoomOut', label: 'Zoom out' },
] as const;

export type PageReaderAction = (typeof READER_ACTIONS)[number]['name'];

interface PageReaderProps {
  pageIndex: number;
  onAction: (action: PageReaderAction) => void;
}

/** Returns the page's text while a screen reader is on, and an empty string otherwise. */
function useSpokenPageText(pageIndex: number): string {
  const { pdfEngine } = useServices();
  const { handle } = useOpenDocument();
  const [text, setText] = useState('');

  useEffect(() => {
    function loadText(isScreenReaderEnabled: boolean): void {
      if (!isScreenReaderEnabled) return;
      pdfEngine.extractPageText(handle, pageIndex).then(setText, () => setText(''));
    }
    void AccessibilityInfo.isScreenReaderEnabled().then(loadText);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', loadText);
    return () => subscription.remove();
  }, [pdfEngine, handle, pageIndex]);

  return text;
}

/** The page's accessibility node: its number, its text, and an action for each gesture. */
export function PageReader({ pageIndex, onAction }: PageReaderProps): ReactNode {
  const { pageCount } = useOpenDocument();
  const text = useSpokenPageText(pageIndex);

  return (
    <View
      accessible
      accessibilityLabel={`Page ${pageIndex + 1} of ${pageCount}`}
      accessibilityValue={{ text }}
      accessibilityActions={READER_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const action = READER_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
        if (action) onAction(action.name);
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}
