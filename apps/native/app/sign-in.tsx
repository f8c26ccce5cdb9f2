export { ProviderSignInScreen as default } from "@/components/onboarding/provider-sign-in-screen";
