export { SubscriptionScreen as default } from '@/components/paywall/SubscriptionScreen';
