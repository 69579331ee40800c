import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Dimensions } from 'react-native';

import { App } from '../../App';
import { createPreviewServices } from './createPreviewServices';

// A browser has no system text size, so the screenshots set one on the root element.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
});

void createPreviewServices(window.previewOptions ?? {}).then(services => {
  registerRootComponent(() => createElement(App, { services }));
});
