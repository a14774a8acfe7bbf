import type { CalendarDate } from '@city-gas/rules/calendar';
import { MAX_ADDRESS_LENGTH } from '@city-gas/rules/contracts';
import { MAX_VISIT_NOTE_LENGTH, type VisitSlot, type VisitTime } from '@city-gas/rules/visits';
import { createOptionalTextSchema, createTextSchema } from '../../forms/schemas';
import { type AppForm, useAppForm } from '../../forms/use-app-form';

interface BookingValues {
  date: CalendarDate | null;
  slot: VisitSlot | null;
  address: string;
  note: string;
}

export interface BookingForm extends AppForm<BookingValues> {
  /** `null` until both the date and the slot are chosen. */
  time: VisitTime | null;
}

/** Holds one visit's values across the steps of a booking. */
export function useBookingForm(address: string, { confirmsDiscard = true } = {}): BookingForm {
  const form = useAppForm<BookingValues>({
    defaultValues: { date: null, slot: null, address, note: '' },
    schemas: {
      address: createTextSchema(MAX_ADDRESS_LENGTH),
      note: createOptionalTextSchema(MAX_VISIT_NOTE_LENGTH),
    },
    confirmsDiscard,
  });
  const [date, slot] = form.watch(['date', 'slot']);
  return { ...form, time: date && slot ? { date, slot } : null };
}

/** Whether a refusal on `field` is corrected in the time step. */
export function isTimeField(field?: string): field is 'date' | 'slot' {
  return field === 'date' || field === 'slot';
}
