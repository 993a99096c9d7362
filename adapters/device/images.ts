import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { captureRef } from 'react-native-view-shot';

import { MAX_IMAGE_SIDE } from '@/domain/assets';

import type { Images } from '../pickers';

async function limitImageSize(image: ImageRef): Promise<ImageRef> {
  if (Math.max(image.width, image.height) <= MAX_IMAGE_SIDE) return image;
  const size = image.width >= image.height ? { width: MAX_IMAGE_SIDE } : { height: MAX_IMAGE_SIDE };
  return ImageManipulator.manipulate(image).resize(size).renderAsync();
}

/** A pick can be HEIC, misnamed or rotated only by its EXIF data, so it is decoded before it is measured. */
async function convertToPng(uri: string): Promise<string> {
  const image = await limitImageSize(await ImageManipulator.manipulate(uri).renderAsync());
  const png = await image.saveAsync({ format: SaveFormat.PNG });
  return new File(png.uri).base64();
}

export const deviceImages: Images = {
  async pickImage() {
    try {
      // The system picker needs no permission. It rejects when it cannot load the photo.
      const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
      return asset ? { status: 'picked', pngBase64: await convertToPng(asset.uri) } : { status: 'cancelled' };
    } catch {
      return { status: 'unreadable' };
    }
  },
  capturePng: (view) => captureRef(view, { format: 'png', result: 'base64' }),
};
