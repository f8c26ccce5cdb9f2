export { TaskHistoryScreen as default } from "@/components/task-history/task-history-screen";
