const ko = { errors: {} };

const en: typeof ko = { errors: {} };

export const papersMessages = { ko, en };
