const ko = { errors: {} };

const en: typeof ko = { errors: {} };

export const centresMessages = { ko, en };
