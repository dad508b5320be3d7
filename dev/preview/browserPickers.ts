import type {FilePicker, PhotoPicker} from '../../src/services/deviceServices';

function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = await chooseFile('*/*');
    return (
      file && {
        name: file.name,
        byteCount: file.size,
        readText: () => file.text(),
      }
    );
  },
};

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto(_source, maxDimension) {
    const file = await chooseFile('image/*');
    if (!file) {
      return null;
    }
    const bitmap = await createImageBitmap(file);
    const scale = Math.min(
      1,
      maxDimension / Math.max(bitmap.width, bitmap.height),
    );
    const canvas = Object.assign(document.createElement('canvas'), {
      width: bitmap.width * scale,
      height: bitmap.height * scale,
    });
    canvas
      .getContext('2d')
      ?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return canvas
      .toDataURL('image/jpeg', 0.7)
      .replace('data:image/jpeg;base64,', '');
  },
};
