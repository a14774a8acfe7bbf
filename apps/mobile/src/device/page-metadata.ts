/** Sets the browser tab's title and language. A native screen has neither. */
export function setPageMetadata(_metadata: { title: string; language: string }): void {}
