import { encode as mockEncodeJpeg } from 'jpeg-js';
import { encode as mockEncodePng } from 'upng-js';
import { loadGreyImage } from './loadGreyImage';

const mockFiles = new Map();
const mockHeld = new Set();
let mockDiskIsFull = false;

// Every picture is black on its lower half. Its upper half is transparent,
// which a JPEG turns black too, as on Android; a photo's is light grey.
jest.mock('expo-image-manipulator', () => {
  const held = (object) => {
    mockHeld.add(object);
    return Object.assign(object, { release: () => mockHeld.delete(object) });
  };
  const save = async (view, format) => {
    if (mockDiskIsFull) throw new Error('No space left');
    const { url, width, height, originY, half } = view;
    const data = new Uint8Array(4 * width * height);
    for (let pixel = 0; pixel < width * height; pixel++) {
      const upper = originY + pixel / width < half;
      const above = url.endsWith('.png') ? [0, 0, 0, 0] : [200, 200, 200, 255];
      data.set(upper ? above : [0, 0, 0, 255], 4 * pixel);
    }
    const uri = `file:///cache/${originY}.${format}`;
    mockFiles.set(
      uri,
      format === 'png'
        ? new Uint8Array(mockEncodePng([data.buffer], width, height, 0))
        : mockEncodeJpeg({ data, width, height }, 90).data,
    );
    return { uri };
  };
  const manipulate = (source) => {
    const view = { ...(source.view ?? { url: source }) };
    const context = held({
      resize: (size) =>
        Object.assign(view, size, { half: size.height / 2 }) && context,
      crop: (area) => Object.assign(view, area) && context,
      renderAsync: async () =>
        held({ view, saveAsync: ({ format }) => save(view, format) }),
    });
    return context;
  };
  return {
    ImageManipulator: { manipulate },
    SaveFormat: { PNG: 'png', JPEG: 'jpeg' },
  };
});

jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    this.bytes = async () => mockFiles.get(uri);
    this.delete = () => mockFiles.delete(uri);
  },
}));

const SIZE = { width: 400, height: 320 };

test.each([
  ['file:///media/a.jpg', 200],
  ['file:///media/a.png', 255],
])('reads %s strip by strip and leaves nothing behind', async (url, upper) => {
  const { pixels, ...size } = await loadGreyImage(url, SIZE);
  expect(size).toEqual(SIZE);
  const expected = (at) => (at < pixels.length / 2 ? upper : 0);
  expect(pixels.every((value, at) => Math.abs(value - expected(at)) < 3)).toBe(
    true,
  );
  expect(mockFiles.size + mockHeld.size).toBe(0);
});

test('releases its pictures when a strip cannot be saved', async () => {
  mockDiskIsFull = true;
  await expect(loadGreyImage('file:///media/a.jpg', SIZE)).rejects.toThrow(
    'No space left',
  );
  expect(mockHeld.size).toBe(0);
});
