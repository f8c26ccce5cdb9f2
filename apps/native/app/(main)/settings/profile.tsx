export { ProfileSettingsScreen as default } from "@/components/settings/profile-settings-screen";
