const names = ['notifications', 'camera', 'photos', 'microphone', 'location', 'backgroundLocation', 'bluetooth'];

/** A simulated phone for openApp. */
export const ALL_DENIED = { permissions: Object.fromEntries(names.map((name) => [name, 'denied'])) };
