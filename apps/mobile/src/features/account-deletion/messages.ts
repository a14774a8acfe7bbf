const ko = { errors: {} };

const en: typeof ko = { errors: {} };

export const accountDeletionMessages = { ko, en };
