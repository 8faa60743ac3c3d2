export { RechargeScreen as default } from '@/features/recharge/presentation/recharge-screen';
