export const positionsMigrations: readonly string[] = [];
