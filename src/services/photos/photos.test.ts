import {
  createCameraImage,
  fileSystemMock,
  imagePickerMock,
  mockFiles,
  queuePickerCopy,
  readImage,
  type MockImage,
} from '../../../dev/testing/phoneMedia';
import type { CropRect } from '../../types/photo';
import type { Point } from '../../types/scan';
import { createPhotos } from './createPhotos';
import { createThumbnails } from './createThumbnails';

jest.mock(
  'expo-image-manipulator',
  () => require('../../../dev/testing/phoneMedia').imageManipulatorMock,
);
jest.mock(
  '@bam.tech/react-native-image-resizer',
  () => require('../../../dev/testing/phoneMedia').imageResizerMock,
);
jest.mock(
  'react-native-image-picker',
  () => require('../../../dev/testing/phoneMedia').imagePickerMock,
);
jest.mock('react-native-fs', () => require('../../../dev/testing/phoneMedia').fileSystemMock);

const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];
const ORIGINAL_PATH = '/library/IMG_0001.jpg';
const THUMBNAIL_PATH = 'thumbnails/scan-1.jpg';
const PORTRAIT_SIZE = { width: 3024, height: 4032 };
const OFF_CENTER_CROP: CropRect = { x: 700, y: 150, side: 2048 };
const CROP_CORNERS: Point[] = [
  { x: 700, y: 150 },
  { x: 2748, y: 150 },
  { x: 700, y: 2198 },
];

const photos = createPhotos();
const thumbnails = createThumbnails();

beforeEach(() => mockFiles.clear());

async function pickPhoto(original: MockImage | null): Promise<string> {
  mockFiles.set(ORIGINAL_PATH, original);
  queuePickerCopy(ORIGINAL_PATH);
  return (await photos.pickFromLibrary()) ?? '';
}

async function createUpload(orientation = 6, cropRect = OFF_CENTER_CROP): Promise<string> {
  const uri = await pickPhoto(createCameraImage(PORTRAIT_SIZE, orientation));
  return photos.createUpload(await photos.normalizePhoto(uri), cropRect);
}

/** Where the top left, top right and bottom left corners of the file at `uri` are in the scene. */
function readCorners(uri: string): Point[] {
  const { width, height, getPixel } = readImage(uri);
  return [getPixel(0, 0), getPixel(width, 0), getPixel(0, height)];
}

describe.each(EXIF_ORIENTATIONS)('a photo with EXIF orientation %i', orientation => {
  it('uploads exactly the pixels of the crop box, upright', async () => {
    expect(readCorners(await createUpload(orientation))).toEqual(CROP_CORNERS);
  });

  it('uploads no metadata', async () => {
    expect(readImage(await createUpload(orientation)).exif).toBeUndefined();
  });

  it('has the same pixels in its thumbnail', async () => {
    await thumbnails.save(await createUpload(orientation), THUMBNAIL_PATH);

    expect(readCorners(thumbnails.getUri(THUMBNAIL_PATH))).toEqual(CROP_CORNERS);
  });
});

describe('the upload', () => {
  it('is 1024 px at quality 70', async () => {
    expect(readImage(await createUpload())).toMatchObject({
      width: 1024,
      height: 1024,
      quality: 70,
    });
  });

  it('is never enlarged', async () => {
    const uri = await createUpload(1, { x: 0, y: 0, side: 400 });

    expect(readImage(uri)).toMatchObject({ width: 400, height: 400 });
  });
});

describe('normalizePhoto', () => {
  it('reduces a 48-megapixel photo to 4096 px', async () => {
    const uri = await pickPhoto(createCameraImage({ width: 6000, height: 8000 }, 6));

    expect(await photos.normalizePhoto(uri)).toMatchObject({ width: 3072, height: 4096 });
  });

  it('rejects a file that cannot be decoded', async () => {
    await expect(photos.normalizePhoto(await pickPhoto(null))).rejects.toThrow('Cannot decode');
  });
});

describe('pickFromLibrary', () => {
  it('resolves to null when the user cancels', async () => {
    imagePickerMock.launchImageLibrary.mockResolvedValueOnce({ didCancel: true });

    expect(await photos.pickFromLibrary()).toBeNull();
  });

  it('rejects with the error code and without the file name', async () => {
    const response = { errorCode: 'others', errorMessage: `Cannot open ${ORIGINAL_PATH}` };
    imagePickerMock.launchImageLibrary.mockResolvedValueOnce(response);

    await expect(photos.pickFromLibrary()).rejects.toThrow(/errorCode=others$/);
  });
});

describe('deleteTemporaryFiles', () => {
  it('leaves only the library original and the thumbnail of a finished scan', async () => {
    await thumbnails.save(await createUpload(), THUMBNAIL_PATH);

    await photos.deleteTemporaryFiles();

    expect([...mockFiles.keys()]).toEqual([ORIGINAL_PATH, `/app/documents/${THUMBNAIL_PATH}`]);
  });

  it('never touches the original, even when the picker returns it instead of a copy', async () => {
    const original = createCameraImage(PORTRAIT_SIZE, 6);
    mockFiles.set(ORIGINAL_PATH, original);
    await photos.createUpload(
      await photos.normalizePhoto(`file://${ORIGINAL_PATH}`),
      OFF_CENTER_CROP,
    );

    await photos.deleteTemporaryFiles();

    expect(mockFiles.get(ORIGINAL_PATH)).toBe(original);
  });

  it.each([
    '/app/tmp/6F9619FF-8B86-D011-B42D-00C04FC964FF.jpeg',
    '/app/tmp/6F9619FF-8B86-D011-B42D-00C04FC964FF.png',
    '/app/cache/VisionCamera_8412.jpg',
    '/app/cache/rn_image_picker_lib_temp_1.dng',
  ])('deletes %s, left by an earlier launch', async path => {
    mockFiles.set(path, null);

    await photos.deleteTemporaryFiles();

    expect(mockFiles.size).toBe(0);
  });

  it('keeps the cached files of other libraries', async () => {
    const expected = ['/app/cache/ExponentAsset-1.ttf', '/app/cache/sentry/queued.envelope'];
    expected.forEach(path => mockFiles.set(path, null));

    await photos.deleteTemporaryFiles();

    expect([...mockFiles.keys()]).toEqual(expected);
  });
});

describe('a thumbnail', () => {
  it('is 256 px', async () => {
    await thumbnails.save(await createUpload(), THUMBNAIL_PATH);

    expect(readImage(thumbnails.getUri(THUMBNAIL_PATH))).toMatchObject({ width: 256, height: 256 });
  });

  it('is in a directory that iOS excludes from backups', async () => {
    await thumbnails.save(await createUpload(), THUMBNAIL_PATH);

    expect(fileSystemMock.mkdir).toHaveBeenLastCalledWith('/app/documents/thumbnails', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('is listed by its relative path', async () => {
    await thumbnails.save(await createUpload(), THUMBNAIL_PATH);

    expect(await thumbnails.listPaths()).toEqual([THUMBNAIL_PATH]);
  });

  it('can be removed twice', async () => {
    await thumbnails.save(await createUpload(), THUMBNAIL_PATH);

    await thumbnails.remove(THUMBNAIL_PATH);
    await thumbnails.remove(THUMBNAIL_PATH);

    expect(await thumbnails.listPaths()).toEqual([]);
  });

  it('that cannot be removed is an error', async () => {
    await thumbnails.save(await createUpload(), THUMBNAIL_PATH);
    fileSystemMock.unlink.mockRejectedValueOnce(new Error('EPERM'));

    await expect(thumbnails.remove(THUMBNAIL_PATH)).rejects.toThrow('EPERM');
  });
});
