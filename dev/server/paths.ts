import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'build');
export const BINARY_DIRECTORY = path.join(BUILD_DIRECTORY, 'bin');
export const CLI_BINARY_PATH = path.join(BINARY_DIRECTORY, 'readback');
export const DEV_BINARY_PATH = path.join(BINARY_DIRECTORY, 'dev');
