/** Calls `visit` for every string in a JSON value, with the name of the nearest property. */
export function visitStrings(
  value: unknown,
  visit: (text: string, propertyName: string) => void,
  propertyName = '',
): void {
  if (typeof value === 'string') {
    visit(value, propertyName);
  } else if (Array.isArray(value)) {
    for (const item of value) visitStrings(item, visit, propertyName);
  } else if (typeof value === 'object' && value !== null) {
    for (const [name, item] of Object.entries(value)) visitStrings(item, visit, name);
  }
}
