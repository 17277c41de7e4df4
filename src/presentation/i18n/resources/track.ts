import { defineResource } from '../defineResource';

export const track = defineResource({
  en: { emptyTitle: 'No tracks yet' },
  zh: { emptyTitle: '暂无轨迹' },
});
