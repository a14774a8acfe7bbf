const ko = { errors: {} };

const en: typeof ko = { errors: {} };

export const movingMessages = { ko, en };
