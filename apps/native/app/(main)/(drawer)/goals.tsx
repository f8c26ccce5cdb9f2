export { GoalListScreen as default } from "@/components/goals/goal-list-screen";
