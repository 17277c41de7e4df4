export interface NotificationAdapters {}
