import { defineResource } from '../defineResource';

export const messages = defineResource({
  en: {
    emptyTitle: 'No messages',
    emptyDescription: 'Alarm notices, assignments and announcements appear here.',
  },
  zh: {
    emptyTitle: '暂无消息',
    emptyDescription: '报警通知、任务分配和公告会显示在这里。',
  },
});
