export { SignatureScreen as default } from '@/components/signature/SignatureScreen';
