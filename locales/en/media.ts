import type ko from '../ko/media';
import type { Translation } from '../translation';

export default {
  library: 'Library',
  camera: 'Camera',
  pdf: 'PDF',
  usage: '{{used}} of {{limit}}',
  noSources: 'To add photos, allow the camera or photos in your phone settings.',
  pickFailed: 'That file could not be read. Try another one.',
  photoNumber: 'Photo {{number}}',
  openPhoto: 'View photo {{number}}',
  remove: 'Remove {{name}}',
  uploading: 'Uploading',
  downloading: 'Downloading…',
  openDocument: 'PDF document · Tap to open',
  viewer: 'Photo viewer',
  previous: 'Previous photo',
  next: 'Next photo',
  errors: {
    unsupported_media: 'Only JPEG, PNG and WebP photos and PDFs can be added',
    damaged_media: 'The file is damaged and cannot be opened',
    photo_too_large: 'A photo can have at most 25 megapixels',
    missing_local_file: 'A file is no longer on this phone. Remove it and add it again.',
    invalid_attachment: 'Remove the attachments and add them again',
  },
} satisfies Translation<typeof ko>;
