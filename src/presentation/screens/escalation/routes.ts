import { PendingScreen } from '../../navigation/PendingScreen';
import type { ScreenMap } from '../../navigation/types';

export type EscalationRoutes = {
  MailDelivery: undefined;
};

export const escalationScreens: ScreenMap<EscalationRoutes> = {
  MailDelivery: PendingScreen,
};
