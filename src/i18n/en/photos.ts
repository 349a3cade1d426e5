export const photos = {
  add: 'Add a photo',
  retake: 'Retake',
  view: 'View {{name}}',
  load: 'Load {{name}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  uploading: 'Uploading',
  source: {camera: 'Take a photo', library: 'Choose from library'},
  denied: {camera: 'Camera access is off', library: 'Photo access is off'},
  deniedHint:
    'Allow it for Lutong in Settings, then come back. Nothing you entered is lost.',
  unavailable: {
    camera: 'The camera is not available. Choose from the library instead.',
    library: 'The photo library is not available. Take a photo instead.',
  },
  unreadable_one:
    'A photo could not be read. Choose it again or take a new one.',
  unreadable_other:
    '{{count}} photos could not be read. Choose them again or take new ones.',
};
