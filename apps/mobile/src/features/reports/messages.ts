const ko = { errors: {} };

const en: typeof ko = { errors: {} };

export const reportsMessages = { ko, en };
