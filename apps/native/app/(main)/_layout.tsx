export { MainNavigator as default } from "@/components/shell/main-navigator";

export const unstable_settings = { anchor: "(drawer)" };
