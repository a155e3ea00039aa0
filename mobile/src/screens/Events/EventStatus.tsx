import { IconText } from '@/components/IconText';
import type { IconName } from '@/lib/iconName';
import type { ColorName } from '@/theme/colors';
import { FULLY_BOOKED_MESSAGE, type HostedEvent } from '@crewfolk/contract/events';
import { formatCount } from '@crewfolk/contract/text';
import type { ReactNode } from 'react';

function getStatus(event: HostedEvent): { text: string; icon: IconName; color: ColorName } {
  const freeSeatCount = event.capacity - event.bookedCount;
  if (event.status === 'cancelled')
    return { text: 'Cancelled', icon: 'close-circle-outline', color: 'error' };
  if (event.hasEnded) return { text: 'Ended', icon: 'time-outline', color: 'secondary' };
  if (event.isBooked) return { text: "You're booked", icon: 'checkmark-circle', color: 'success' };
  if (event.hasStarted)
    return { text: 'Started, so booking is closed', icon: 'time-outline', color: 'secondary' };
  if (freeSeatCount === 0) return { text: FULLY_BOOKED_MESSAGE, icon: 'people', color: 'warning' };
  return { text: `${formatCount(freeSeatCount, 'seat')} left`, icon: 'people-outline', color: 'accent' };
}

export function EventStatus({ event }: { event: HostedEvent }): ReactNode {
  const { text, ...iconProps } = getStatus(event);
  return <IconText {...iconProps}>{text}</IconText>;
}
