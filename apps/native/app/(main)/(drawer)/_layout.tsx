export { DrawerNavigator as default } from "@/components/shell/drawer-navigator";

export const unstable_settings = { anchor: "(tabs)" };
