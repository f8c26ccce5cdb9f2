export { UnknownRouteScreen as default } from "@/components/shell/fallback-screens";
