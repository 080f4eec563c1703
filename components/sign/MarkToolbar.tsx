import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { Row } from '@/components/ui/Row';
import { ToolbarButton } from '@/components/ui/ToolbarButton';
import { SPACING } from '@/context/theme';
import { useServices } from '@/hooks/useServices';
import { createTickMark } from '@/lib/features/sign/createDrawnMark';
import { createPlainTextMark, formatSigningDate } from '@/lib/features/sign/createTypedMark';
import type { MarkRole } from '@/lib/features/sign/layOutMark';
import type { SignatureMark } from '@/lib/features/sign/signatureMark';
import { showErrorToast } from '@/stores/toast';

import { type HandwrittenRole, MARK_ROLES } from './markRoles';

interface MarkToolbarProps {
  /** The latest mark of each role, which can be placed again. */
  reusableMarks: Partial<Record<MarkRole, SignatureMark>>;
  onAddMark(role: MarkRole, mark: SignatureMark): void;
  onCreateMark(role: HandwrittenRole): void;
  onAddText(): void;
}

const REUSE_LABELS_BY_ROLE = {
  signature: { same: 'Use the same signature', other: 'Add a different signature' },
  initials: { same: 'Use the same initials', other: 'Add different initials' },
};

export function MarkToolbar(props: MarkToolbarProps): ReactElement {
  const { reusableMarks, onAddMark, onCreateMark, onAddText } = props;
  const { graphics } = useServices();
  const [menuRole, setMenuRole] = useState<HandwrittenRole | null>(null);
  const menuMark = menuRole && reusableMarks[menuRole];

  function chooseHandwrittenMark(role: HandwrittenRole): void {
    if (reusableMarks[role]) setMenuRole(role);
    else onCreateMark(role);
  }

  function addGeneratedMark(role: MarkRole, pendingMark: Promise<SignatureMark | null>): void {
    pendingMark.then((mark) => mark && onAddMark(role, mark), showErrorToast);
  }

  return (
    <Row gap={0} role="toolbar" aria-label="Add a mark" style={styles.toolbar}>
      <ToolbarButton {...MARK_ROLES.signature} onPress={() => chooseHandwrittenMark('signature')} />
      <ToolbarButton {...MARK_ROLES.initials} onPress={() => chooseHandwrittenMark('initials')} />
      <ToolbarButton
        {...MARK_ROLES.date}
        onPress={() =>
          addGeneratedMark('date', createPlainTextMark(graphics, formatSigningDate(new Date())))
        }
      />
      <ToolbarButton {...MARK_ROLES.text} onPress={onAddText} />
      <ToolbarButton
        {...MARK_ROLES.tick}
        onPress={() => addGeneratedMark('tick', createTickMark(graphics))}
      />
      {menuRole && menuMark && (
        <MenuSheet
          isVisible
          title={MARK_ROLES[menuRole].label}
          onClose={() => setMenuRole(null)}
          items={[
            {
              label: REUSE_LABELS_BY_ROLE[menuRole].same,
              icon: 'content-copy',
              onPress: () => onAddMark(menuRole, menuMark),
            },
            {
              label: REUSE_LABELS_BY_ROLE[menuRole].other,
              icon: 'plus',
              onPress: () => onCreateMark(menuRole),
            },
          ]}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginHorizontal: -SPACING.md, marginTop: SPACING.xs },
});
