export { ChallengeScreen as default } from "@/components/challenges/challenge-screen";
