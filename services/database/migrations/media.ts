export const mediaMigrations: readonly string[] = [];
