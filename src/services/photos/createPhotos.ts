import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import RNFS from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';

import {
  INTERMEDIATE_JPEG_QUALITY,
  MAX_PHOTO_SIDE_PX,
  UPLOAD_JPEG_QUALITY,
  UPLOAD_SIDE_PX,
} from '../../config/photos';
import type { CropRect, Photo } from '../../types/photo';
import type { Photos } from '../../types/services/photos';
import { deleteFile, listFiles } from './files';
import { resizeJpeg } from './resizeJpeg';

/** Android's picker keeps the original's extension, so its copies are matched by prefix. */
const TEMPORARY_PHOTO_NAME = /^rn_image_picker_lib_temp_|\.(jpe?g|png|gif|heic|webp)$/i;

async function pickFromLibrary(): Promise<string | null> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
    assetRepresentationMode: 'compatible',
  });
  if (response.didCancel) {
    return null;
  }
  const uri = response.assets?.[0]?.uri;
  if (!uri) {
    // `errorMessage` is omitted because it can name the file.
    throw new Error(`The image picker returned no photo: errorCode=${response.errorCode}`);
  }
  return uri;
}

/** Decodes `uri` upright, applies `edit`, and writes a JPEG without metadata. */
async function editImage(
  uri: string,
  edit: (context: ImageManipulatorContext) => Promise<unknown>,
): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  try {
    await edit(context);
    const image = await context.renderAsync();
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: INTERMEDIATE_JPEG_QUALITY })
      .finally(() => image.release());
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    context.release();
  }
}

/** The size comes from the decoded pixels: the picker misreports it for EXIF 5 and 7. */
function normalizePhoto(uri: string): Promise<Photo> {
  return editImage(uri, async context => {
    const image = await context.renderAsync();
    const { width, height } = image;
    image.release();
    if (Math.max(width, height) > MAX_PHOTO_SIDE_PX) {
      context.resize(width > height ? { width: MAX_PHOTO_SIDE_PX } : { height: MAX_PHOTO_SIDE_PX });
    }
  });
}

async function createUpload(photo: Photo, { x, y, side }: CropRect): Promise<string> {
  const cropped = await editImage(photo.uri, async context =>
    context.crop({ originX: x, originY: y, width: side, height: side }),
  );
  return (await resizeJpeg(cropped.uri, UPLOAD_SIDE_PX, UPLOAD_JPEG_QUALITY)).uri;
}

/** Lists directories instead of tracking URIs: Android's picker makes a copy that it never reports. */
async function deleteTemporaryFiles(): Promise<void> {
  // The first two are one directory on Android.
  const directories = new Set([
    RNFS.TemporaryDirectoryPath,
    RNFS.CachesDirectoryPath,
    `${RNFS.CachesDirectoryPath}/ImageManipulator`,
  ]);
  const files = (await Promise.all([...directories].map(listFiles))).flat();
  await Promise.all(
    files.filter(file => TEMPORARY_PHOTO_NAME.test(file.name)).map(file => deleteFile(file.path)),
  );
}

export function createPhotos(): Photos {
  return { pickFromLibrary, normalizePhoto, createUpload, deleteTemporaryFiles };
}
