import { defineResource } from '../defineResource';

export const documents = defineResource({
  en: { viewer: { zoomIn: 'Zoom in', zoomOut: 'Zoom out' } },
  zh: { viewer: { zoomIn: '放大', zoomOut: '缩小' } },
});
