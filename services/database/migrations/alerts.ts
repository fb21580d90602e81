export const alertsMigrations: readonly string[] = [];
