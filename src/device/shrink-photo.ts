import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_PHOTO_PX } from '@/constants/limits';

/** A temporary JPEG within the size limit. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Measured after rendering, because the camera's own figures ignore rotation on some phones.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_PHOTO_PX) {
    image = await context
      .resize(image.width >= image.height ? { width: MAX_PHOTO_PX } : { height: MAX_PHOTO_PX })
      .renderAsync();
  }
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
}
