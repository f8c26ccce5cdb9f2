export { UnknownRouteScreen as default } from "@/components/ui/fallback-screens";
