import { calculateGuideCrop } from './guide-crop';

const PREVIEW_SIZE = { width: 400, height: 800 };

test('spans the width of a photo that iOS has cropped to the preview', () => {
  const crop = calculateGuideCrop({ width: 2000, height: 4000 }, PREVIEW_SIZE);

  expect(crop).toEqual({ originX: 0, originY: 1000, width: 2000, height: 2000 });
});

test('excludes the sides of an Android photo that the preview does not show', () => {
  const crop = calculateGuideCrop({ width: 3000, height: 4000 }, PREVIEW_SIZE);

  expect(crop).toEqual({ originX: 500, originY: 1000, width: 2000, height: 2000 });
});

test('covers the same area when Android returns the photo in landscape', () => {
  const crop = calculateGuideCrop({ width: 4000, height: 3000 }, PREVIEW_SIZE);

  expect(crop).toEqual({ originX: 1000, originY: 500, width: 2000, height: 2000 });
});

test('stays inside the photo when the preview is square', () => {
  const crop = calculateGuideCrop({ width: 3000, height: 4000 }, { width: 400, height: 400 });

  expect(crop).toEqual({ originX: 0, originY: 500, width: 3000, height: 3000 });
});
