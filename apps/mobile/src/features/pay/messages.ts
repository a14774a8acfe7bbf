const ko = { errors: {} };

const en: typeof ko = { errors: {} };

export const payMessages = { ko, en };
