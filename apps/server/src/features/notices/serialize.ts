export function serializeArticle<Row extends { publishedAt: Date }>({ publishedAt, ...row }: Row) {
  return { ...row, publishedAt: publishedAt.toISOString() };
}
