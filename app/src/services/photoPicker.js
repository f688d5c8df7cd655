import {launchImageLibraryAsync} from 'expo-image-picker';

// Cropping also makes iOS hand over a JPEG in place of a HEIC.
const OPTIONS = {
  mediaTypes: ['images'],
  allowsEditing: true,
  aspect: [1, 1],
  quality: 0.8,
};

/**
 * Shows the system's picker, which needs no permission. Resolves with
 * `{file, size}`, where `file` suits FormData, or with null when cancelled.
 */
export const pickPhoto = async () => {
  const {canceled, assets} = await launchImageLibraryAsync(OPTIONS);
  if (canceled) {
    return null;
  }
  const [{file, uri, mimeType, fileSize}] = assets;
  return {
    file: file ?? {uri, name: 'photo', type: mimeType ?? 'image/jpeg'},
    size: fileSize,
  };
};
