/** The accounts that the development server seeds. */
export const TEST_PASSWORD = 'madang-dev-1';

export function getTestEmail(login: string): string {
  return `${login}@madang.test`;
}
