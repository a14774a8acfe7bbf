const ko = { errors: {} };

const en: typeof ko = { errors: {} };

export const autoDebitMessages = { ko, en };
