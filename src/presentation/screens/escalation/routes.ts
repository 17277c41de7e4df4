import type { ScreenMap } from '../../navigation/types';
import { MailDeliveryScreen } from './MailDeliveryScreen';

export type EscalationRoutes = {
  MailDelivery: undefined;
};

export const escalationScreens: ScreenMap<EscalationRoutes> = {
  MailDelivery: MailDeliveryScreen,
};
