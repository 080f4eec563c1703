import { copyFile } from 'node:fs/promises';

import { readSignatureImage } from '@/lib/features/sign/readSignatureImage';
import {
  createMarkFromDraft,
  EMPTY_SIGNATURE_DRAFT,
  type SignatureDraft,
} from '@/lib/features/sign/signatureDraft';
import type { SignaturePlacement } from '@/lib/features/sign/signatureMark';
import { signDocument } from '@/lib/features/sign/signDocument';
import type { PageRect } from '@/lib/model/geometry';
import type { Services } from '@/lib/services/services';

import type { Step } from '../step';

interface PlacementParameters extends Partial<Omit<SignatureDraft, 'image'>> {
  pageIndex: number;
  rect: PageRect;
  isOnAllPages?: boolean;
  imagePath?: string;
}

/** Reading an image deletes it, so this reads a copy, as the app reads the picker's. */
async function readImageCopy(
  services: Services,
  imagePath: string,
): Promise<SignatureDraft['image']> {
  const copyPath = `${services.fileStore.cacheDirectory}/${services.createUuid()}`;
  await copyFile(imagePath, copyPath);
  return readSignatureImage(services, copyPath);
}

async function createPlacement(
  services: Services,
  { pageIndex, rect, isOnAllPages = false, imagePath, ...input }: PlacementParameters,
): Promise<SignaturePlacement> {
  const image = imagePath ? await readImageCopy(services, imagePath) : null;
  const draft = { ...EMPTY_SIGNATURE_DRAFT, shouldRemoveBackground: false, ...input, image };
  const mark = await createMarkFromDraft(services.graphics, draft);
  if (!mark) throw new RangeError(`The ${draft.kind} placement on page ${pageIndex} is blank`);
  return { mark, pageIndex, rect, isOnAllPages };
}

export const runStep: Step<{ placements: PlacementParameters[] }> = async (
  context,
  source,
  parameters,
) => {
  const placements = await Promise.all(
    parameters.placements.map((placement) => createPlacement(context.services, placement)),
  );
  return { document: await signDocument(context, source, placements) };
};
