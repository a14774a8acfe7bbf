import type { Language } from './languages.ts';

export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTICE_BODY_LENGTH = 5_000;
export const MAX_TERMS_BODY_LENGTH = 50_000;

export const termsKinds = ['service', 'privacy', 'autoDebit'] as const;
export type TermsKind = (typeof termsKinds)[number];

export const signUpTermsKinds = ['service', 'privacy'] as const satisfies TermsKind[];

/** Korean text with an optional English translation. */
export interface Article {
  title: string;
  body: string;
  titleEn: string | null;
  bodyEn: string | null;
}

export function getArticleTitle(
  article: Pick<Article, 'title' | 'titleEn'>,
  language: Language,
): string {
  return language === 'en' ? (article.titleEn ?? article.title) : article.title;
}

export function getArticleBody(article: Article, language: Language): string {
  return language === 'en' ? (article.bodyEn ?? article.body) : article.body;
}
