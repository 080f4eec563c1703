import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { useCardStyle } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';
import { isSideways, type Rotation } from '@/lib/model/geometry';

import type { BoxSize, PageCardContent } from './types';

const IMAGE_ASPECT_RATIO = 1.35;
/** The card's padding and border. */
const IMAGE_MARGIN_DP = SPACING.sm + 1;

function getImageBox(cardWidthDp: number): BoxSize {
  const widthDp = Math.floor(cardWidthDp - 2 * IMAGE_MARGIN_DP);
  return { widthDp, heightDp: Math.round(widthDp * IMAGE_ASPECT_RATIO) };
}

export function getCardHeight(cardWidthDp: number): number {
  return getImageBox(cardWidthDp).heightDp + IMAGE_MARGIN_DP + TOUCH_TARGET_SIZE + 1;
}

interface PageCardProps extends PageCardContent {
  index: number;
  pageCount: number;
  rotation: Rotation;
  widthDp: number;
  /** The image is rendered once this has been true. It then stays, for a drag that scrolls. */
  isInView: boolean;
  onMove(toIndex: number): void;
}

export function PageCard(props: PageCardProps): ReactNode {
  const { index, pageCount, rotation, widthDp, description, isSelected } = props;
  const { colors, tones } = useTheme();
  const cardStyle = useCardStyle();
  const [hasImage, setHasImage] = useState(props.isInView);
  if (props.isInView && !hasImage) setHasImage(true);
  const box = getImageBox(widthDp);
  const imageBox = isSideways(rotation) ? { widthDp: box.heightDp, heightDp: box.widthDp } : box;
  const pageNumber = index + 1;
  const moveActions = [
    { name: 'moveEarlier', label: 'Move earlier', toIndex: index - 1 },
    { name: 'moveLater', label: 'Move later', toIndex: index + 1 },
    { name: 'moveFirst', label: 'Move to the start', toIndex: 0 },
    { name: 'moveLast', label: 'Move to the end', toIndex: pageCount - 1 },
  ].filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < pageCount);

  return (
    <View
      testID={`page-card-${pageNumber}`}
      style={[
        cardStyle,
        isSelected && { borderColor: colors.primaryText, backgroundColor: tones.blue.tint },
      ]}
    >
      <Sortable.Handle>
        <Touchable
          role={isSelected === undefined ? 'button' : 'checkbox'}
          aria-label={[`Page ${pageNumber} of ${pageCount}`, description]
            .filter(Boolean)
            .join('. ')}
          aria-checked={isSelected}
          accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) => {
            const action = moveActions.find(({ name }) => name === nativeEvent.actionName);
            if (action) props.onMove(action.toIndex);
          }}
          onPress={() => props.onPress()}
          style={[styles.page, { height: box.heightDp }]}
        >
          <View style={[styles.image, { transform: [{ rotate: `${rotation}deg` }] }]}>
            {hasImage && props.renderImage(imageBox)}
          </View>
          <View style={[styles.banner, { backgroundColor: colors.surface }]}>{props.banner}</View>
          <View style={[styles.number, { backgroundColor: colors.overlay }]}>
            <Text variant="badge" color="onOverlay">
              {pageNumber}
            </Text>
          </View>
        </Touchable>
      </Sortable.Handle>
      <Row gap={0}>
        <Row style={styles.status}>{props.status}</Row>
        <IconButton
          icon="rotate-right"
          label={`Rotate page ${pageNumber}`}
          color="textSecondary"
          onPress={props.onRotate}
        />
        <IconButton
          icon="trash-can-outline"
          label={`Delete page ${pageNumber}`}
          color="textSecondary"
          onPress={props.onDelete}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.sm,
  },
  image: { pointerEvents: 'none' },
  banner: { position: 'absolute', top: SPACING.sm, maxWidth: '94%', borderRadius: RADIUS.pill },
  number: {
    position: 'absolute',
    bottom: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  // The negative margin uses the blank edge of the neighbouring button.
  status: { flex: 1, marginLeft: SPACING.sm, marginRight: -SPACING.sm },
});
