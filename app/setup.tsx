export { RenderErrorScreen as ErrorBoundary } from '@/components/app/RenderErrorScreen';
export { SetupScreen as default } from '@/components/profile/SetupScreen';
