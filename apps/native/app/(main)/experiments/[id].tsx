export { ExperimentDetailScreen as default } from "@/components/experiments/experiment-detail-screen";
