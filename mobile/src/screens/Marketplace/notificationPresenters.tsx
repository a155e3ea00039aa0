import type { MarketplaceNotificationType } from '@crewfolk/contract/marketplace';
import type { NotificationPresenter } from '../Notifications/presenters';

export const MARKETPLACE_PRESENTERS = {} as Record<MarketplaceNotificationType, NotificationPresenter>;
