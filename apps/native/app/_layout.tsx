export { RecoveryScreen as ErrorBoundary } from "@/components/ui/fallback-screens";
export { RootNavigator as default } from "@/components/shell/root-navigator";
