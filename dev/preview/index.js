import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { PreviewFrame } from './frame/PreviewFrame';
import { launchApp } from './launchApp';

const MIN_FRAME_WINDOW_WIDTH = 760;

const rootElement = document.getElementById('root');

if (window.frameElement || window.innerWidth < MIN_FRAME_WINDOW_WIDTH) {
  launchApp(rootElement);
} else {
  createRoot(rootElement).render(createElement(PreviewFrame));
}
