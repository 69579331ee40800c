// Mocks of the four native libraries that handle photos, over one in-memory file system. They follow
// each library's source: its directories, file names, URI forms and known faults.
import path from 'node:path';

import type { Size } from '../../src/types/photo';
import type { Point } from '../../src/types/scan';

/** A pixel's value is its position in the upright scene, so a test can tell where it came from. */
export interface MockImage extends Size {
  getPixel: (x: number, y: number) => Point;
  exif?: { orientation: number; gpsLatitude: number };
  quality?: number;
}

const CACHE_DIRECTORY = '/app/cache';

/** Files by absolute path. Null is a file that no decoder can read. */
export const mockFiles = new Map<string, MockImage | null>();
let fileCount = 0;

function writeFile(pattern: string, image: MockImage | null): string {
  const filePath = pattern.replace('*', String(++fileCount));
  mockFiles.set(filePath, image);
  return filePath;
}

export function readImage(uri: string): MockImage {
  const image = uri.startsWith('file://') && mockFiles.get(uri.slice('file://'.length));
  if (!image) {
    throw new Error(`Cannot decode image: uri=${uri}`);
  }
  return image;
}

/** Each EXIF orientation as the flips of the stored axes, followed by a swap of the two. */
const ORIENTATIONS = [
  { flipsX: false, flipsY: false, swapsAxes: false },
  { flipsX: true, flipsY: false, swapsAxes: false },
  { flipsX: true, flipsY: true, swapsAxes: false },
  { flipsX: false, flipsY: true, swapsAxes: false },
  { flipsX: false, flipsY: false, swapsAxes: true },
  { flipsX: false, flipsY: true, swapsAxes: true },
  { flipsX: true, flipsY: true, swapsAxes: true },
  { flipsX: true, flipsY: false, swapsAxes: true },
];

/** A scene of `size` as a camera stores it, with `orientation` (1 to 8) and a location. */
export function createCameraImage(size: Size, orientation: number): MockImage {
  const { flipsX, flipsY, swapsAxes } = ORIENTATIONS[orientation - 1] ?? {};
  const [width, height] = swapsAxes ? [size.height, size.width] : [size.width, size.height];
  function getPixel(storedX: number, storedY: number): Point {
    const x = flipsX ? width - storedX : storedX;
    const y = flipsY ? height - storedY : storedY;
    return swapsAxes ? { x: y, y: x } : { x, y };
  }
  return { width, height, getPixel, exif: { orientation, gpsLatitude: 48.85 } };
}

function decodeUpright({ width, height, getPixel, exif }: MockImage): MockImage {
  const { flipsX, flipsY, swapsAxes } = ORIENTATIONS[(exif?.orientation ?? 1) - 1] ?? {};
  return {
    ...(swapsAxes ? { width: height, height: width } : { width, height }),
    getPixel(uprightX: number, uprightY: number): Point {
      const [x, y] = swapsAxes ? [uprightY, uprightX] : [uprightX, uprightY];
      return getPixel(flipsX ? width - x : x, flipsY ? height - y : y);
    },
  };
}

function scaleImage(image: MockImage, scale: number): MockImage {
  return {
    width: Math.round(image.width * scale),
    height: Math.round(image.height * scale),
    getPixel: (x, y) => image.getPixel(x / scale, y / scale),
  };
}

function createManipulatorContext(uri: string): object {
  let render = (): MockImage => decodeUpright(readImage(uri));
  function addTransformer(transform: (image: MockImage) => MockImage): void {
    const renderInput = render;
    render = () => transform(renderInput());
  }
  return {
    release: () => undefined,
    resize: ({ width, height = 0 }: Partial<Size>) =>
      addTransformer(image =>
        scaleImage(image, width ? width / image.width : height / image.height),
      ),
    crop: ({ originX, originY, width, height }: Size & { originX: number; originY: number }) =>
      addTransformer(image => {
        if (originX + width > image.width || originY + height > image.height) {
          throw new Error('The crop rectangle is outside the image');
        }
        return { width, height, getPixel: (x, y) => image.getPixel(originX + x, originY + y) };
      }),
    async renderAsync(): Promise<object> {
      const image = render();
      const size = { width: image.width, height: image.height };
      return {
        ...size,
        release: () => undefined,
        saveAsync: async () => ({
          ...size,
          uri: `file://${writeFile(`${CACHE_DIRECTORY}/ImageManipulator/*.jpg`, image)}`,
        }),
      };
    },
  };
}

export const imageManipulatorMock = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: createManipulatorContext },
};

export const imageResizerMock = {
  /** Ignores the EXIF orientation, as the real resizer does for the mirrored ones. */
  async createResizedImage(
    ...[uri, width, height, , quality, , , keepMeta, options]: Parameters<
      typeof import('@bam.tech/react-native-image-resizer').default.createResizedImage
    >
  ): Promise<object> {
    const image = readImage(uri);
    const maxScale = options?.onlyScaleDown ? 1 : Infinity;
    const scaled = scaleImage(
      image,
      Math.min(width / image.width, height / image.height, maxScale),
    );
    const exif = keepMeta ? image.exif : undefined;
    const filePath = writeFile(`${CACHE_DIRECTORY}/*.JPEG`, { ...scaled, exif, quality });
    return { path: filePath, uri: `file://${filePath}` };
  },
};

export const imagePickerMock = { launchImageLibrary: jest.fn() };

/** Makes the next pick return a copy of `originalPath`. Like Android's, it makes a second copy. */
export function queuePickerCopy(originalPath: string): void {
  imagePickerMock.launchImageLibrary.mockImplementationOnce(async () => {
    const pattern = `${CACHE_DIRECTORY}/rn_image_picker_lib_temp_*${path.extname(originalPath)}`;
    const image = mockFiles.get(originalPath) ?? null;
    writeFile(pattern, image);
    return { assets: [{ uri: `file://${writeFile(pattern, image)}`, originalPath }] };
  });
}

function listPathsUnder(directory: string): string[] {
  return [...mockFiles.keys()].filter(filePath => filePath.startsWith(path.join(directory, '/')));
}

async function exists(filePath: string): Promise<boolean> {
  return mockFiles.has(filePath) || listPathsUnder(filePath).length > 0;
}

async function requireExisting(filePath: string): Promise<void> {
  if (!(await exists(filePath))) {
    throw new Error(`File does not exist: path=${filePath}`);
  }
}

export const fileSystemMock = {
  TemporaryDirectoryPath: '/app/tmp/',
  CachesDirectoryPath: CACHE_DIRECTORY,
  DocumentDirectoryPath: '/app/documents',
  exists,
  mkdir: jest.fn(async () => undefined),
  async readDir(directory: string): Promise<object[]> {
    await requireExisting(directory);
    const names = listPathsUnder(directory).map(
      filePath => path.relative(directory, filePath).split('/')[0] ?? '',
    );
    return [...new Set(names)].map(name => {
      const entryPath = path.join(directory, name);
      return { name, path: entryPath, isFile: () => mockFiles.has(entryPath) };
    });
  },
  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    mockFiles.set(targetPath, readImage(`file://${sourcePath}`));
    mockFiles.delete(sourcePath);
  },
  unlink: jest.fn(async (filePath: string) => {
    await requireExisting(filePath);
    mockFiles.delete(filePath);
  }),
};
