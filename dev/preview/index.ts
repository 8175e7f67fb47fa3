import { registerApp } from '@sightline/mobile/src/registerApp';

import { createPreviewAdapters, createPreviewDevice } from './previewDevice';

// A multiline input grows with its text on a phone.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content; }</style>');

void createPreviewDevice().then((device) => {
  window.device = device;
  window.dispatchEvent(new Event('devicecreated'));
  registerApp(createPreviewAdapters(device));
});
