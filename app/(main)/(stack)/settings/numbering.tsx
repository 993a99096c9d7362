export { NumberingScreen as default } from '@/components/settings/NumberingScreen';
