import { Button, type ButtonProps } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { showMenu, type MenuItem } from '@/components/overlays/MenuDialog';
import { showReportDialog } from '@/components/ReportDialog';
import { useWrite } from '@/hooks/useWrite';
import { navigationRef } from '@/navigation/actions';
import { bookSeat, cancelBooking, cancelEvent } from '@/queries/events';
import type { HostedEvent } from '@crewfolk/contract/events';
import { formatCount } from '@crewfolk/contract/text';
import type { ReactNode } from 'react';

interface Props {
  event: HostedEvent;
}

function isUpcoming({ status, hasStarted }: HostedEvent): boolean {
  return status === 'scheduled' && !hasStarted;
}

export function EventMenuButton({ event, isHost }: Props & { isHost: boolean }): ReactNode {
  const { id, title, status, hasEnded, host } = event;
  if (isHost && (status === 'cancelled' || hasEnded)) return null;

  function confirmCancellation(): void {
    showConfirmation({
      title: 'Cancel this event?',
      message: "Every booking is cancelled and the attendees are told. This can't be undone.",
      confirmLabel: 'Cancel event',
      cancelLabel: 'Keep event',
      isDestructive: true,
      saveChange: () => cancelEvent({ id }),
    });
  }
  const item: MenuItem = isHost
    ? {
        label: 'Cancel event',
        icon: 'close-circle-outline',
        isDestructive: true,
        onPress: confirmCancellation,
      }
    : {
        label: 'Report event',
        icon: 'flag-outline',
        onPress: () => showReportDialog({ targetType: 'event', targetId: id, author: host }),
      };
  return (
    <IconButton icon="ellipsis-horizontal" label="More options" onPress={() => showMenu(title, [item])} />
  );
}

export function HostActions({ event }: Props): ReactNode {
  if (event.status === 'cancelled') return null;
  const params = { eventId: event.id };
  const editButton: ButtonProps = {
    label: 'Edit',
    icon: 'create-outline',
    variant: 'outline',
    onPress: () => navigationRef.navigate('EditEvent', params),
  };
  const attendeesButton: ButtonProps = {
    label: formatCount(event.bookedCount, 'attendee'),
    icon: 'people-outline',
    onPress: () => navigationRef.navigate('Attendees', params),
  };
  return <ButtonRow buttons={isUpcoming(event) ? [editButton, attendeesButton] : [attendeesButton]} />;
}

export function BookingButton({ event }: Props): ReactNode {
  const { id, isBooked, hasEnded, bookedCount, capacity } = event;
  const booking = useWrite(bookSeat);
  const cancellation = useWrite(cancelBooking);

  function confirmCancellation(): void {
    showConfirmation({
      title: 'Cancel your booking?',
      message: 'Someone else can then take your seat.',
      confirmLabel: 'Cancel booking',
      cancelLabel: 'Keep seat',
      isDestructive: true,
      onConfirm: () => cancellation.startWrite({ id }),
    });
  }
  if (isBooked && !hasEnded) {
    return (
      <Button
        variant="danger"
        label="Cancel booking"
        isLoading={cancellation.isPending}
        onPress={confirmCancellation}
      />
    );
  }
  if (!isUpcoming(event)) return null;
  // It stays enabled on a full event, because a seat may have been freed since the event was loaded.
  return (
    <Button
      variant={bookedCount < capacity ? 'primary' : 'outline'}
      label="Book"
      icon="ticket-outline"
      isLoading={booking.isPending}
      onPress={() => booking.startWrite({ id })}
    />
  );
}
