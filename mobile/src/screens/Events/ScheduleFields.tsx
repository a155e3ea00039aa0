import { DateField } from '@/components/forms/DateField';
import { FieldPair } from '@/components/forms/FieldPair';
import { TimeField } from '@/components/forms/TimeField';
import { formatPlainDate, type PlainDate } from '@crewfolk/contract/dates';
import type { PlainTime } from '@crewfolk/contract/times';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

interface ScheduleValues {
  startDate: PlainDate | null;
  startsAt: PlainTime | null;
  endDate: PlainDate | null;
}

const DEFAULT_START_TIME = '18:00';

/** Moves the end date by as many days as the start date, so the event keeps its length. */
function useLinkedEndDate(): void {
  const { getValues, setValue, subscribe } = useFormContext<ScheduleValues>();
  useEffect(() => {
    let lastStartDate = getValues('startDate');
    return subscribe({
      name: 'startDate',
      formState: { values: true },
      callback: ({ values: { startDate, endDate } }) => {
        const previousDate = lastStartDate;
        lastStartDate = startDate;
        if (!previousDate || !startDate || !endDate || startDate === previousDate) return;
        const dayCount = differenceInCalendarDays(parseISO(endDate), parseISO(previousDate));
        // An end before the previous start is an error, which the new start may be correcting.
        if (dayCount < 0) return;
        setValue('endDate', formatPlainDate(addDays(parseISO(startDate), dayCount)), { shouldDirty: true });
      },
    });
  }, [getValues, setValue, subscribe]);
}

export function ScheduleFields(): ReactNode {
  const startTime = useWatch<ScheduleValues, 'startsAt'>({ name: 'startsAt' });
  useLinkedEndDate();
  return (
    <>
      <DateField name="startDate" label="Date" />
      <FieldPair
        first={<TimeField name="startsAt" label="Start time" defaultTime={DEFAULT_START_TIME} />}
        second={<TimeField name="endsAt" label="End time" defaultTime={startTime ?? DEFAULT_START_TIME} />}
      />
      <DateField name="endDate" label="End date (if a later day)" isOptional />
    </>
  );
}
