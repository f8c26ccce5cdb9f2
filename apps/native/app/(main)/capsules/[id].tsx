export { LetterScreen as default } from "@/components/capsules/letter-screen";
