export { CapsuleListScreen as default } from "@/components/capsules/capsule-list-screen";
