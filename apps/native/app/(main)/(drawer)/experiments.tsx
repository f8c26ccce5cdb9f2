export { ExperimentsScreen as default } from "@/components/experiments/experiments-screen";
