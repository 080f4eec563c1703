import { useState, type ReactNode } from 'react';

import licenceSections from '@/assets/licences.json';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ToolFrame } from '@/components/ui/ToolFrame';

type Licence = (typeof licenceSections)[number]['licences'][number];

export default function LicencesScreen(): ReactNode {
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
  return (
    <ToolFrame
      title="Open-source licences"
      subtitle="The work that Sheaf is built on"
      icon="license"
      tone="violet"
    >
      {licenceSections.map(({ title, licences }) => (
        <RowGroup key={title} title={title}>
          {licences.map((licence) => (
            <ListRow
              key={licence.name}
              title={licence.name}
              subtitle={licence.type}
              onPress={() => setOpenLicence(licence)}
            />
          ))}
        </RowGroup>
      ))}
      {openLicence && (
        <Sheet
          isVisible
          title={openLicence.name}
          subtitle={openLicence.type}
          onClose={() => setOpenLicence(null)}
        >
          <Text variant="caption" selectable>
            {openLicence.text}
          </Text>
        </Sheet>
      )}
    </ToolFrame>
  );
}
