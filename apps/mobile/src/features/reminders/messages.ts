const ko = { errors: {} };

const en: typeof ko = { errors: {} };

export const remindersMessages = { ko, en };
