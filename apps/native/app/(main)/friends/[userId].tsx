export { FriendScreen as default } from "@/components/friends/friend-screen";
