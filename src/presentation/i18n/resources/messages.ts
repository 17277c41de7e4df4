import { defineResource } from '../defineResource';

export const messages = defineResource({
  en: {
    kinds: { alarm: 'Alarm notice', assignment: 'Assignment', announcement: 'Announcement' },
    unread: 'Unread',
    unreadCount: '{{count}} unread',
    markAllRead: 'Mark all read',
    needsConnection: 'Marking messages read needs a connection.',
    emptyTitle: 'No messages',
    emptyDescription: 'Alarm notices, assignments and announcements appear here.',
    notification: {
      channelName: 'Alarms and messages',
      groupTitle: '{{total}} new messages',
      dismiss: 'Dismiss notification',
    },
  },
  zh: {
    kinds: { alarm: '报警通知', assignment: '任务分配', announcement: '公告' },
    unread: '未读',
    unreadCount: '{{count}} 条未读',
    markAllRead: '全部标为已读',
    needsConnection: '标记已读需要连接服务器。',
    emptyTitle: '暂无消息',
    emptyDescription: '报警通知、任务分配和公告会显示在这里。',
    notification: {
      channelName: '报警和消息',
      groupTitle: '{{total}} 条新消息',
      dismiss: '关闭通知',
    },
  },
});
