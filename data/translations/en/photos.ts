import type { photos as zh } from '../zh/photos';

export const photos: typeof zh = {
  take: 'Take photo',
  pick: 'From album',
  photo: 'Photo {{position}}',
  view: 'View photo {{position}}',
  remove: 'Remove photo {{position}}',
  retry: 'Retry photo {{position}}',
  viewer: 'Photo viewer',
  previous: 'Previous photo',
  next: 'Next photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  uploading: 'Uploading',
  waiting: 'Uploads when online',
  failed: 'Upload failed',
  unavailable: 'The photo could not be loaded',
  unfinished: 'Wait for the photos to upload, or remove any that failed',
  cameraDenied: 'Camera access is off. To take photos, enable the camera in Settings.',
  unreadable: 'A photo could not be added. Try another',
};
