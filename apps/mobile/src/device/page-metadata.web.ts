export function setPageMetadata({ title, language }: { title: string; language: string }): void {
  document.title = title;
  document.documentElement.lang = language;
}
