import { Raleway_500Medium } from "@expo-google-fonts/raleway/500Medium";
import { Raleway_500Medium_Italic } from "@expo-google-fonts/raleway/500Medium_Italic";
import { Raleway_600SemiBold } from "@expo-google-fonts/raleway/600SemiBold";
import { Raleway_700Bold } from "@expo-google-fonts/raleway/700Bold";
import { Raleway_800ExtraBold } from "@expo-google-fonts/raleway/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";

export const FONTS = {
  Raleway_500Medium,
  Raleway_500Medium_Italic,
  Raleway_600SemiBold,
  Raleway_700Bold,
  Raleway_800ExtraBold,
  ...Ionicons.font,
};
