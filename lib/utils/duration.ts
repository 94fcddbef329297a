/** `m:ss`, as on a player or a call timer. */
export function formatElapsedTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}
