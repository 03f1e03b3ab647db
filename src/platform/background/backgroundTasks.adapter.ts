/** `refresh` opens the diary if necessary and synchronises every service. */
export function registerBackgroundTasks(_refresh: () => Promise<void>): void {}
