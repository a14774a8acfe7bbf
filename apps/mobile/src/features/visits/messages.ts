const ko = { errors: {} };

const en: typeof ko = { errors: {} };

export const visitsMessages = { ko, en };
