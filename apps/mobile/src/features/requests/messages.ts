const ko = { errors: {} };

const en: typeof ko = { errors: {} };

export const requestsMessages = { ko, en };
