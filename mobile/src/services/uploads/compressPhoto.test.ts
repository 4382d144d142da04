import { ImageManipulator } from 'expo-image-manipulator';
import { compressPhoto } from './compressPhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

it.each([
  [4032, 3024, [{ width: 2048 }]],
  [3024, 4032, [{ height: 2048 }]],
  [2048, 1536, []],
])('resizes a %i by %i photo with %j', async (width, height, expectedSizes) => {
  const image = { width, height, saveAsync: async () => ({ uri: '' }), release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);

  await compressPhoto('photo.heic');

  expect(context.resize.mock.calls.flat()).toEqual(expectedSizes);
});
