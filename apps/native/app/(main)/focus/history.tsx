export { FocusHistoryScreen as default } from "@/components/focus/focus-history-screen";
