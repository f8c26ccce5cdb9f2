export { MonthScreen as default } from "@/components/calendar/month-screen";
