const START_OF_IMAGE_LENGTH = 2;

/** `orientation` is 1 to 8. */
export function addExifOrientation(jpeg: Uint8Array, orientation: number): Buffer {
  const exifHeader = 'ffe100224578696600004d4d002a000000080001';
  const orientationEntry = `0112000300000001000${orientation}0000`;
  return Buffer.concat([
    jpeg.subarray(0, START_OF_IMAGE_LENGTH),
    Buffer.from(`${exifHeader}${orientationEntry}00000000`, 'hex'),
    jpeg.subarray(START_OF_IMAGE_LENGTH),
  ]);
}
