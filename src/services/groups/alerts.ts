import type { BackgroundDeliveryService } from '../backgroundDelivery';
import type { NotificationService } from '../notifications';
import type { PushGateway } from '../pushGateway';
import type { RealtimeClient } from '../realtimeClient';

export interface AlertsServices {
  realtime: RealtimeClient;
  pushGateway: PushGateway;
  notifications: NotificationService;
  backgroundDelivery: BackgroundDeliveryService;
}
