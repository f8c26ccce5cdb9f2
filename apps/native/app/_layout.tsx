export { RecoveryScreen as ErrorBoundary } from "@/components/shell/fallback-screens";
export { RootNavigator as default } from "@/components/shell/root-navigator";
