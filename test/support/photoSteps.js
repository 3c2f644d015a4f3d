import { enterText, pressButton } from './renderApp';

/** Takes a photo on the Photos tab. */
export async function takePhoto(caption = '') {
  await pressButton('Take photo');
  await pressButton('Shutter');
  await enterText('Caption', caption);
  await pressButton('Done');
}

/** Makes the server fail every upload. Returns the mock. */
export function failUploads(services) {
  return jest.spyOn(services.http, 'uploadFile').mockResolvedValue({
    status: 503,
    text: JSON.stringify({ code: 'media_storage_unavailable', details: {} }),
  });
}
