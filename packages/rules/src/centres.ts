export const MAX_CENTRE_NAME_LENGTH = 60;
export const MAX_CENTRE_HOURS_LENGTH = 100;
/** The most visits that a centre can offer in one half-day. */
export const MAX_SLOT_CAPACITY = 999;
