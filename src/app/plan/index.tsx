export { PlanScreen as default } from '@/features/planning/presentation/plan-screen';
