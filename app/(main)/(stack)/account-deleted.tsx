export { AccountDeletedScreen as default } from '@/components/account/AccountDeletedScreen';
