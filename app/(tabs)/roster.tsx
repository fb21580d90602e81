export { RosterScreen as default } from '@/components/roster/RosterScreen';
