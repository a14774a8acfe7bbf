const ko = { errors: {} };

const en: typeof ko = { errors: {} };

export const accountsMessages = { ko, en };
