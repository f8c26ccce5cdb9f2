export { GoalDetailScreen as default } from "@/components/goals/goal-detail-screen";
