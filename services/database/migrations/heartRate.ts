export const heartRateMigrations: readonly string[] = [];
