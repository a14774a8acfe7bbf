const ko = { errors: {} };

const en: typeof ko = { errors: {} };

export const billsMessages = { ko, en };
