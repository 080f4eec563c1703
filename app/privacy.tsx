import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { ToolFrame } from '@/components/ui/ToolFrame';

const STATEMENTS = [
  {
    icon: 'cellphone-lock',
    tone: 'blue',
    title: 'Everything stays on this phone',
    subtitle:
      'Sheaf has no account, no cloud and no internet access. A document leaves only when you save or share it.',
  },
  {
    icon: 'camera-off-outline',
    tone: 'green',
    title: 'No camera or photo permission',
    subtitle:
      "Android's pickers and the Google Play services scanner hand Sheaf only the files and pages you choose.",
  },
  {
    icon: 'lock-outline',
    tone: 'amber',
    title: 'Passwords are never saved',
    subtitle: 'A protected document has no preview, and library search never reads its text.',
  },
  {
    icon: 'draw-pen',
    tone: 'violet',
    title: 'Signatures are never saved',
    subtitle: 'A signature exists only in the signed copy that you create.',
  },
  {
    icon: 'map-marker-off-outline',
    tone: 'rose',
    title: 'Photos lose their location',
    subtitle: 'Location and camera details are removed before a photo becomes a page.',
  },
  {
    icon: 'bullhorn-outline',
    tone: 'sky',
    title: 'Ads never see your documents',
    subtitle: 'You choose in Settings whether ads may be personalised.',
  },
] as const;

export default function PrivacyScreen(): ReactNode {
  return (
    <ToolFrame title="Privacy" icon="shield-check-outline" tone="teal">
      <Notice kind="warning">
        Uninstalling Sheaf or clearing its storage deletes your library, and it is not in your phone
        backup. Export the documents you want to keep.
      </Notice>
      <RowGroup>
        {STATEMENTS.map((statement) => (
          <ListRow key={statement.title} {...statement} />
        ))}
      </RowGroup>
    </ToolFrame>
  );
}
