export { buildBinaries as default } from '../../dev/server/buildBinaries';
