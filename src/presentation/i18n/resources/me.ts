import { defineResource } from '../defineResource';

export const me = defineResource({
  en: {
    admin: 'Admin',
    adminDescription: 'Sites, users, documents and settings',
    work: 'Work',
    documents: 'Documents',
    uploads: 'Uploads',
    waitingUploads: '{{count}} waiting',
    refusedUploads: '{{count}} failed',
    preferences: 'Preferences',
    language: 'Language',
    theme: 'Theme',
    themeModes: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
    notifications: {
      title: 'Notifications',
      description: 'Arrive only while the app is running',
      permissionDenied: 'This phone blocks notifications from the app, so alarms make no sound.',
    },
    support: {
      title: 'Contact support',
      call: 'Call support',
      mail: 'E-mail support',
      notConfigured: 'An admin has not added support contacts yet.',
      noApp: 'This phone has no app for that. Contact {{contact}} another way.',
    },
    signOut: 'Sign out',
    signOutSheet: {
      title: 'Sign out?',
      description:
        'Notifications and track recording stop, and saved site data is removed from this phone. Waiting uploads are sent when you sign in again.',
      offlineWarning: 'You are offline. Signing in again needs a connection.',
      confirm: 'Yes, sign out',
    },
    version: '{{appName}} {{version}}',
  },
  zh: {
    admin: '平台管理',
    adminDescription: '站点、用户、资料和设置',
    work: '工作',
    documents: '资料',
    uploads: '待上传',
    waitingUploads: '{{count}} 项等待上传',
    refusedUploads: '{{count}} 项上传失败',
    preferences: '偏好设置',
    language: '语言',
    theme: '外观',
    themeModes: { system: '跟随系统', light: '浅色', dark: '深色' },
    notifications: {
      title: '消息通知',
      description: '仅在应用运行时送达',
      permissionDenied: '通知权限已关闭，报警不会响铃。',
    },
    support: {
      title: '联系技术支持',
      call: '致电技术支持',
      mail: '邮件联系',
      notConfigured: '管理员尚未填写技术支持的联系方式。',
      noApp: '本机没有可用的应用，请通过其他方式联系 {{contact}}。',
    },
    signOut: '退出登录',
    signOutSheet: {
      title: '退出登录？',
      description:
        '退出后将停止通知和轨迹记录，并清除本机保存的站点数据。待上传内容会在您再次登录后继续上传。',
      offlineWarning: '当前网络已断开，重新登录需要联网。',
      confirm: '确认退出',
    },
    version: '{{appName}} {{version}}',
  },
});
