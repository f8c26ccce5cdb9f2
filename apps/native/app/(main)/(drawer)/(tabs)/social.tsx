export { SocialScreen as default } from "@/components/social/social-screen";
