import html2canvas from 'html2canvas';

import type { FilePicker, Images } from '@/adapters/pickers';
import { MAX_IMAGE_SIDE } from '@/domain/assets';

function selectFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function encodePng(canvas: HTMLCanvasElement): string {
  return canvas.toDataURL('image/png').replace('data:image/png;base64,', '');
}

async function convertToPng(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_IMAGE_SIDE / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext('2d')!.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return encodePng(canvas);
}

export const browserImages: Images = {
  async pickImage() {
    const file = await selectFile('image/*');
    if (!file) return { status: 'cancelled' };
    try {
      return { status: 'picked', pngBase64: await convertToPng(file) };
    } catch {
      return { status: 'unreadable' };
    }
  },
  // The web build of react-native-view-shot paints a white background, which the phone's does not.
  capturePng: async (view) =>
    encodePng(await html2canvas(view as unknown as HTMLElement, { backgroundColor: null, logging: false, scale: 3 })),
};

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = await selectFile('');
    return file && { byteCount: file.size, readText: () => file.text() };
  },
};
