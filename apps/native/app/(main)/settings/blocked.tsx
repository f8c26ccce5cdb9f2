export { BlockedUsersScreen as default } from "@/components/friends/blocked-users-screen";
