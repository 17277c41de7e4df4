import type { ScreenMap } from '../../navigation/types';
import { MessagesScreen } from './MessagesScreen';

export type MessageRoutes = {
  Messages: undefined;
};

export const messageScreens: ScreenMap<MessageRoutes> = {
  Messages: MessagesScreen,
};
