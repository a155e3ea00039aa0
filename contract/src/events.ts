export type EventNotificationType = 'booking' | 'event_changed' | 'event_cancelled';
