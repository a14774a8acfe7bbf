/** A browser holds picked and downloaded files in memory only. */
export function deleteCachedFiles(): void {}
