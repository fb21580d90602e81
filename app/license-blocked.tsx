export { LicenseBlockedScreen as default } from '@/components/license/LicenseBlockedScreen';
