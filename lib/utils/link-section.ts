/** The first segment of an app route: `fees` for `/fees/2027-03`. It ties a notification to its shortcut. */
export function getLinkSection(link: string): string {
  return link.split(/[/?]/)[1] ?? '';
}
