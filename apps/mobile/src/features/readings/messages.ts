const ko = { errors: {} };

const en: typeof ko = { errors: {} };

export const readingsMessages = { ko, en };
