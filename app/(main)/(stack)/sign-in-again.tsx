export { SignInAgainScreen as default } from '@/components/signIn/SignInAgainScreen';
