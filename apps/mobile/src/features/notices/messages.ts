const ko = { errors: {} };

const en: typeof ko = { errors: {} };

export const noticesMessages = { ko, en };
