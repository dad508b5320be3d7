import {toPng} from 'html-to-image';
import type {StreamingServices} from '../../src/services/streaming/StreamPublisher';

export const captureBrowserView: StreamingServices['captureView'] = async (
  view,
  {width, height},
) => {
  // The capture copies the current layout, which changes when a font finishes loading.
  await document.fonts.ready;
  // In react-native-web, a View's ref is its DOM element.
  const dataUrl = await toPng(view as unknown as HTMLElement, {
    canvasWidth: width,
    canvasHeight: height,
    pixelRatio: 1,
  });
  return dataUrl.replace('data:image/png;base64,', '');
};
