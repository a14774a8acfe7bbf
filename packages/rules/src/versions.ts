/** Compares two `major.minor.patch` versions. */
export function isVersionOlder(version: string, otherVersion: string): boolean {
  const otherParts = otherVersion.split('.');
  const differences = version
    .split('.')
    .map((part, index) => Number(part) - Number(otherParts[index]));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}
