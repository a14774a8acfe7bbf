export const MAX_LINK_COUNT = 5;
export const MAX_NICKNAME_LENGTH = 20;
