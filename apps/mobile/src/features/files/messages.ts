const ko = { errors: {} };

const en: typeof ko = { errors: {} };

export const filesMessages = { ko, en };
