const ko = { errors: {} };

const en: typeof ko = { errors: {} };

export const insightsMessages = { ko, en };
