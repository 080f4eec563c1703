import { useState, type ReactNode } from 'react';

import { DrawerHeader } from '@/components/drawer/DrawerHeader';
import { DocumentPickerSheet } from '@/components/library/DocumentPickerSheet';
import { ToolGrid } from '@/components/tools/ToolGrid';
import { TOOLS, type Tool } from '@/components/tools/toolRegistry';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useDocumentNavigation } from '@/hooks/useDocumentNavigation';

export default function ToolsScreen(): ReactNode {
  const { openTool } = useDocumentNavigation();
  const [tool, setTool] = useState<Tool | null>(null);
  return (
    <Screen>
      <DrawerHeader title="Tools" />
      <ScrollBody>
        <Text color="textSecondary">
          Pick a tool, then a document. Your original always stays as it is.
        </Text>
        <ToolGrid tools={Object.values(TOOLS)} onSelect={(toolId) => setTool(TOOLS[toolId])} />
      </ScrollBody>
      {tool && (
        <DocumentPickerSheet
          isVisible
          title={tool.heading.title}
          subtitle="Choose a document"
          leading={<IconTile icon={tool.heading.icon} tone={tool.heading.tone} />}
          isEncryptedOnly={tool.isEncryptedOnly}
          onClose={() => setTool(null)}
          onPick={([document]) => {
            setTool(null);
            if (document) openTool(document.id, tool.id);
          }}
        />
      )}
    </Screen>
  );
}
