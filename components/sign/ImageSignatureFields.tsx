import { type ReactElement, useCallback, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { InlineImageView } from '@/components/ui/InlineImageView';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/context/theme';
import { useServices } from '@/hooks/useServices';
import type { SignatureDraftState } from '@/hooks/useSignatureDraft';
import { useSystemActivity } from '@/hooks/useSystemActivity';
import { useTransientResult } from '@/hooks/useTransientResult';
import { createImageMark } from '@/lib/features/sign/createImageMark';
import { readSignatureImage } from '@/lib/features/sign/readSignatureImage';
import { describeError } from '@/lib/model/describeError';

import { ON_PAPER_HINT_COLOR, PaperCard } from './PaperCard';

export function ImageSignatureFields({ draft, updateDraft }: SignatureDraftState): ReactElement {
  const services = useServices();
  const launchActivity = useSystemActivity();
  const { image, shouldRemoveBackground } = draft;
  const [isReading, setIsReading] = useState(false);
  const [readError, setReadError] = useState<unknown>(null);
  const mark = useTransientResult(
    useCallback(
      async () =>
        image && createImageMark(services.graphics, image.pngBytes, shouldRemoveBackground),
      [services, image, shouldRemoveBackground],
    ),
  );
  const error = readError ?? mark.error;

  async function chooseImage(): Promise<void> {
    const [imagePath] = await services.filePicker.pickImages(1);
    if (imagePath === undefined) return;
    setReadError(null);
    setIsReading(true);
    try {
      const pickedImage = await readSignatureImage(services, imagePath);
      updateDraft({ image: pickedImage, shouldRemoveBackground: !pickedImage.hasTransparency });
    } catch (failure) {
      setReadError(failure);
    } finally {
      setIsReading(false);
    }
  }

  function renderPreview(): ReactElement {
    if (isReading || (image && !mark.isCurrent)) {
      return (
        <ActivityIndicator accessibilityLabel="Preparing the image" color={ON_PAPER_HINT_COLOR} />
      );
    }
    if (mark.value) {
      return <InlineImageView image={mark.value.preview} accessibilityLabel="Chosen image" />;
    }
    return (
      <>
        <Icon name="image-outline" size={40} color={ON_PAPER_HINT_COLOR} />
        <Text isCentered style={styles.hint}>
          {image
            ? 'This image looks blank. Choose one with darker ink.'
            : 'Use a photo of dark ink on plain paper, or a PNG with a clear background.'}
        </Text>
      </>
    );
  }

  return (
    <View style={styles.fields}>
      <PaperCard style={styles.preview}>{renderPreview()}</PaperCard>
      {error ? (
        <Notice kind="error">{`${describeError(error).message}. Choose another image.`}</Notice>
      ) : null}
      <Button
        label={image ? 'Choose another image' : 'Choose image'}
        icon="image-plus"
        variant="secondary"
        isDisabled={isReading}
        onPress={() => launchActivity(chooseImage)}
      />
      {image && (
        <SwitchRow
          label="Remove white background"
          description="Keeps only the ink"
          value={shouldRemoveBackground}
          onChange={(isOn) => updateDraft({ shouldRemoveBackground: isOn })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  preview: {
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  hint: { color: ON_PAPER_HINT_COLOR },
});
