import { registerApp } from '@sightline/mobile/src/registerApp';

import { createPreviewAdapters, createPreviewDevice } from './previewDevice';

void createPreviewDevice().then((device) => {
  window.device = device;
  window.dispatchEvent(new Event('devicecreated'));
  registerApp(createPreviewAdapters(device));
});
